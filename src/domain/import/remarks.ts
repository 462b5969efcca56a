import { EXCLUDED_ROLES, isAmong } from './roles';

/** Why something in the file is not imported. Those that call for a look come first. */
export const SKIP_REASONS = [
  'broken',
  'otherTable',
  'badDate',
  'future',
  'badTime',
  'noTime',
  'notNumber',
  'offScale',
  'wrongUnit',
  'outOfRange',
  'fraction',
  'halfUnit',
  'sumTooHigh',
  'partsDiffer',
  'slotTaken',
  'badName',
  'unknownKind',
  'repeated',
  'noValue',
  ...EXCLUDED_ROLES,
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** How something is changed to fit. */
export const CHANGE_REASONS = ['addedUp', 'secondReading', 'memoCut', 'emoji'] as const;
export type Reason = SkipReason | (typeof CHANGE_REASONS)[number];

export interface Remark {
  line: number;
  reason: Reason;
  /** The cell or row concerned, as the file has it. */
  text: string;
}

export const isChange = ({ reason }: Remark): boolean => isAmong(CHANGE_REASONS, reason);

/** Notes what became of something at a line of the file. */
export type Report = (source: Pick<Remark, 'line' | 'text'>, reason: Reason) => void;
