// The table of known names. It serves column headings, and the cells of a column that names each row's kind.
import { simplified, withoutUnits } from './cells';
import { takeTag, type MealTag } from './tags';

const INSULIN = '(insulin|インスリン|injection|dose|value|acting|注射|量)*';
const anyInsulin = (kinds: string) => `${INSULIN}(${kinds})${INSULIN}`;

/** Each pattern must match the whole name, less its unit, punctuation and spaces. The first match wins. */
const KNOWN_NAMES = {
  sensor: '.*(historic|scan|sensor|cgm|egv|verlauf|履歴|スキャン).*',
  ketones: '.*(keton|ケトン).*',
  carbs: '.*(carb|kohlenhydrat|炭水化物|糖質).*|meal g',
  control: 'control( test| solution)?|kontroll(test|lösung|messung)|コントロール液?',
  date: '(device |reading |test |local )?(date|timestamp|date (and )?time)|day|datum( uhrzeit)?|fecha|data|(測定)?(日付|日時|日)|年月日',
  time: '(reading |test |local )?time( of day)?|uhrzeit|zeit|heure|hora|ora|tijd|(測定)?(時刻|時間)',
  slot: '(time )?slot',
  extraCheck: 'extra glucose',
  glucose:
    '(strip |meter |blood )*(glucose|sugar|bgl?|smbg) (measurement|reading|value|level|result)?s?|blutzucker(wert)?|glukose|glycémie|glucosa|glucemia|glicemia|血糖値?',
  rapidPart: 'insulin (meal|food|correction)|(meal|correction) (insulin|bolus|dose)',
  rapid: anyInsulin(
    'rapid|fast|short|bolus|pen|pump|humalog|novorapid|novolog|fiasp|apidra|超?速効型?|ヒューマログ|ノボラピッド',
  ),
  long: anyInsulin('long|slow|basal|lantus|levemir|tresiba|toujeo|basaglar|持効型?|基礎|ランタス|トレシーバ'),
  insulin: anyInsulin('insulin[ae]?|インスリン'),
  weight: '(body )?weight|(körper)?gewicht|poids|peso|体重',
  note: 'notes?|memos?|comments?|remarks?|notiz(en)?|kommentar|bemerkung(en)?|notas?|メモ|備考|コメント',
  tag: 'tags?|meal( marker| mark| tag| time)?|marker|event|period|when|context|additional value|(data )?source|タイミング|時間帯|区分',
  kind: '(item |record |entry |event )?type|category|種類|種別',
  value: 'value|amount|result|readings?|level|(mess)?wert|ergebnis|測定値|値',
  unit: 'units?|uom|einheit|単位',
  drug: 'medications?|medicine|drug|薬|お薬',
  taken: 'checked|taken',
  ignored:
    '#|no|id|weekday|曜日|device|serial number|manual|location|activity|other|temperature warning|out of target range|(total|average|mean)( .*)?',
};

/** `mark` is a column of ticks whose heading is a meal tag. */
export type Role = keyof typeof KNOWN_NAMES | 'mark' | 'unknown';

const PATTERNS = Object.entries(KNOWN_NAMES).map(([role, names]) => ({
  role: role as Role,
  pattern: new RegExp(`^(${names.replaceAll(' ', '')})$`),
}));

const bare = (words: string) => words.replace(/[ ()[\]{}<>_/.,:;*&・【】-]+/g, ' ').trim();
const lookUp = (words: string) =>
  PATTERNS.find(({ pattern }) => pattern.test(words.replaceAll(' ', '')))?.role;

export const INSULIN_ROLES = ['rapid', 'long', 'insulin'] as const;
export type InsulinRole = (typeof INSULIN_ROLES)[number];
/** Numbers that could pass for a fingerstick, and must not. */
export const EXCLUDED_ROLES = ['sensor', 'control', 'carbs', 'ketones'] as const;

export const isAmong = <T extends string>(roles: readonly T[], role: string | undefined): role is T =>
  roles.some((one) => one === role);

/** What a name stands for. "Before lunch" and "Bedtime insulin" also say when. */
export function readName(name: string): { role: Role; tag?: MealTag } {
  const words = bare(withoutUnits(simplified(name))) || bare(simplified(name));
  const known = lookUp(words);
  if (known) return { role: known };
  const { tag, rest } = takeTag(words);
  // "Lunch" alone could head glucose, insulin or the menu.
  const role = rest === '' && (tag.side || tag.meal === 'bedtime') ? 'glucose' : lookUp(rest);
  return role === 'glucose' || isAmong(INSULIN_ROLES, role) ? { role, tag } : { role: 'unknown' };
}
