// What a row says about all of its values: their time, meal, kind and unit.
import { remembering } from '../collections';
import { isBlank, isNo, isYes, simplified } from './cells';
import type { Column } from './columns';
import { isAmong, readName, type Role } from './roles';
import { readTag, type MealTag } from './tags';
import { readTime, type FileTime } from './times';

export interface RowContext {
  clock?: FileTime;
  /** The text of a time or slot that could not be read. */
  badTime?: string;
  tag: MealTag;
  /** A row that names its own slot takes no tag from its note. */
  hasSlot?: boolean;
  /** What the row's `value` is. */
  kind?: Role;
  /** What a tag adds to that: which insulin, or that it is no fingerstick. */
  qualifier?: Role;
  unit?: string;
  drug?: string;
  isTaken?: boolean;
}

const QUALIFIERS = ['rapid', 'long', 'sensor', 'control', 'ketones'] as const;

/** Tags come as a list, most of which ("Tired") say nothing that the logbook keeps. */
function readTags(cell: string) {
  const parts = cell.split(/[,;|、]/, 30);
  return {
    tag: Object.assign({}, ...parts.map(readTag)) as MealTag,
    qualifier: parts.map((part) => readName(part).role).find((role) => isAmong(QUALIFIERS, role)),
  };
}

export function contextReader(columns: Column[]): (cells: string[]) => RowContext {
  const [timeIn, tagIn, tagsIn, nameIn] = [
    remembering(readTime),
    remembering(readTag),
    remembering(readTags),
    remembering(readName),
  ];
  const namesSlots = columns.some(({ role }) => role === 'slot');
  return (cells) => {
    const context: RowContext = { tag: {} };
    for (const { index, role, tag } of columns) {
      const cell = cells[index];
      if (!cell) continue;
      if (role === 'time' || role === 'slot') {
        if (isBlank(cell)) continue;
        context.hasSlot ||= role === 'slot';
        context.clock ??= timeIn(cell);
        Object.assign(context.tag, tagIn(cell));
        if (!timeIn(cell) && !tagIn(cell) && simplified(cell) !== 'none') context.badTime = cell;
      } else if (role === 'tag' || (role === 'kind' && tagIn(cell))) {
        Object.assign(context.tag, tagsIn(cell).tag);
        context.qualifier ??= tagsIn(cell).qualifier;
      } else if (role === 'kind') {
        context.kind = nameIn(cell).role;
        Object.assign(context.tag, nameIn(cell).tag);
      } else if (role === 'mark' && isYes(cell)) Object.assign(context.tag, tag);
      else if (role === 'control' && !isNo(cell)) context.qualifier = role;
      else if (role === 'note' && !namesSlots && /^control (test|solution)$/i.test(cell))
        context.qualifier = 'control';
      else if (role === 'taken') context.isTaken = isYes(cell);
      else if (role === 'unit' || role === 'drug') context[role] = cell;
    }
    return context;
  };
}
