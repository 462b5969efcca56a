import type { ClockTime } from '../days';
import { doseSlotAt, glucoseSlotAt, isNight, startOf, type DoseSlot, type GlucoseSlot } from '../slots';
import { simplified } from './cells';

/** What words such as "Before the meal" or "朝食後" say about when something was logged. */
export interface MealTag {
  side?: 'before' | 'after';
  meal?: DoseSlot;
}

const TAG_WORDS: [RegExp, MealTag][] = [
  [
    /(before |at )?\bbed( ?time)?\b|before sleep|(vor dem )?schlafen(gehen)?|就寝[前時]?|寝る前|眠前/,
    { meal: 'bedtime' },
  ],
  [/fasting|waking|nüchtern|à jeun|(en )?ayunas|空腹時?|起床時/, { side: 'before', meal: 'breakfast' }],
  [/breakfast|frühstück|朝食?/, { meal: 'breakfast' }],
  [/lunch|mittagessen|昼食?/, { meal: 'lunch' }],
  [/dinner|supper|evening meal|abendessen|夕食?/, { meal: 'dinner' }],
  [/\b(before|pre|vor)|前/, { side: 'before' }],
  [/(\d ?h(ou)?r?s? )?\b(after|post|nach)|後(\d時間)?/, { side: 'after' }],
];
const FILLER = /\b(the|a|at|meals?|prandial|food|eating|de[mr]|essen|mahlzeit)\b|食|[ ,;/|、()]/g;

/** The tag in some words, and the words that are left. */
export function takeTag(words: string): { tag: MealTag; rest: string } {
  const tag: MealTag = {};
  let rest = words.replace(/[_-]/g, ' ');
  for (const [pattern, meaning] of TAG_WORDS) {
    if (!pattern.test(rest) || (meaning.meal && tag.meal && meaning.meal !== tag.meal)) continue;
    Object.assign(tag, meaning);
    rest = rest.replace(pattern, ' ');
  }
  return { tag, rest: rest.replace(FILLER, ' ').replace(/ +/g, ' ').trim() };
}

/** The tag of a text that is nothing but a tag. "After a walk" is not one. */
export function readTag(text: string): MealTag | undefined {
  const { tag, rest } = takeTag(simplified(text));
  return rest === '' && (tag.side ?? tag.meal) ? tag : undefined;
}

/** From the tag, then the clock. `none` is the night; undefined means that neither tells. */
export function glucoseSlotOf(
  { side, meal }: MealTag,
  time: ClockTime | undefined,
): GlucoseSlot | 'none' | undefined {
  if (meal === 'bedtime') return meal;
  if (side && meal) return `${side}_${meal}`;
  if (time === undefined) return undefined;
  if (isNight(time)) return 'none';
  if (meal) return time < startOf(`after_${meal}`) ? `before_${meal}` : `after_${meal}`;
  const clockMeal = doseSlotAt(time);
  return side ? `${side}_${clockMeal === 'bedtime' ? 'dinner' : clockMeal}` : glucoseSlotAt(time);
}
