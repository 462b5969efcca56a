import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { present } from '../../context/overlays';
import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import type { Glyph } from '../ui/icons';

interface Question<Answer> {
  glyph: Glyph;
  title: string;
  message?: string;
  /** What the question is about, shown above the message. */
  subject?: ReactNode;
  /** The last is the main one. Cancel is always there. */
  answers: { value: Answer; label: string }[];
  cancelLabel?: string;
}

/** Asks in a dialog. Resolves with undefined if the user cancels. */
export function ask<const Answer>({
  message,
  subject,
  answers,
  ...dialog
}: Question<Answer>): Promise<Answer | undefined> {
  Keyboard.dismiss();
  return present<Answer>((answer) => (
    <Dialog
      {...dialog}
      buttons={answers.map(({ value, label }, index) => ({
        label,
        primary: index === answers.length - 1,
        onPress: () => answer(value),
      }))}
    >
      {subject}
      {message !== undefined && (
        <AppText color="muted" centered>
          {message}
        </AppText>
      )}
    </Dialog>
  ));
}
