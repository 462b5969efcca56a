import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { SqlConnection } from './database/connection';
import type { Files } from './files';

export interface PickerRequest {
  mode: 'date' | 'time';
  value: Date;
  maximum?: Date;
}

export interface InlinePickerProps extends PickerRequest {
  label: string;
  scheme: 'light' | 'dark';
  /** Null while what is entered is incomplete. */
  onChange(value: Date | null): void;
}

/** A system either shows its own dialog, or gives a view for the app to put in one. */
export type DateTimePicker =
  | { kind: 'dialog'; open(request: PickerRequest): Promise<Date | null> }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };

/** What screens and overlays need from the system around them. */
export interface Shell {
  /** How a screen covers the one beneath it. */
  presentation: 'card' | 'transparentModal';
  /** Takes over the system's back action, until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** Moves focus to a view. Where focus can be given back, the returned function does so. */
  moveFocus(view: View): (() => void) | undefined;
}

export interface DatabaseFiles {
  /** Opens the logbook's file, creating it on first launch. */
  open(): Promise<SqlConnection>;
  /** A database with no file: empty, or made from a file's bytes. */
  openInMemory(bytes?: Uint8Array): Promise<SqlConnection>;
  /** Sets the logbook's closed file aside and puts this one in its place, or rejects and does neither. */
  replaceDamaged(bytes: Uint8Array): Promise<void>;
}

/** Everything that depends on where the app runs. The entry point hands it in. */
export interface Services {
  databases: DatabaseFiles;
  files: Files;
  dateTimePicker: DateTimePicker;
  shell: Shell;
}
