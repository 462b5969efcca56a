// What an empty logbook with half units on would hold after importing a file, as the app's own CSV.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { toCsv } from '../../src/domain/csv';
import { dayOf } from '../../src/domain/days';
import { COLUMN_CHOICES } from '../../src/domain/import/columns';
import { DATE_ORDERS } from '../../src/domain/import/dates';
import { previewImport, type Answers, type Preview } from '../../src/domain/import/preview';
import { isChange } from '../../src/domain/import/remarks';
import { MAX_CSV_BYTES, readTable } from '../../src/domain/import/table';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../../src/domain/measures';
import { compareRecords } from '../../src/domain/records';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { shortened, singleLine } from '../../src/domain/text';
import { newInsulinNames } from '../../src/i18n/describe';
import { createWording } from '../../src/i18n/wording';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--glucose mg/dL|mmol/L] [--weight kg|lb] [--dates dmy|mdy|ymd] [--map date=1,time=2,glucose=4]';
const wording = createWording({ language: 'en', region: 'US', decimalMark: '.', uses24Hours: true });
const { t } = wording;

function oneOf<T extends string>(options: readonly T[], given: string): T {
  const found = options.find((option) => option.toLowerCase() === given.trim().toLowerCase());
  if (!found) throw new Error(`"${given}" is not one of: ${options.join(', ')}`);
  return found;
}

function readMap(map: string, width: number): Answers['columns'] {
  const pairs = map.split(',').map((pair) => {
    const [role = '', number = ''] = pair.split('=');
    if (!/^\d+$/.test(number) || +number < 1 || +number > width)
      throw new Error(`"${pair}" needs a column from 1 to ${width}`);
    return [+number - 1, oneOf(COLUMN_CHOICES, role.replace(/^memo$/, 'note'))];
  });
  return Object.fromEntries(pairs);
}

function openQuestions(preview: Preview, answers: Answers): string[] {
  if (preview.needsColumns) return [`${t('import.needsColumns')} Use --map date=1,time=2,glucose=4`];
  return (['dates', 'glucose', 'weight'] as const).flatMap((name) => {
    const question = preview[name];
    return question && !answers[name]
      ? `${t(`import.ask.${name}`, { example: question.example })} Use --${name} ${question.options.join('|')}`
      : [];
  });
}

async function run(): Promise<number> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { glucose: text, weight: text, dates: text, map: text },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const file = path.resolve(process.env.INIT_CWD ?? '', ...positionals);
  const table =
    statSync(file).size > MAX_CSV_BYTES
      ? 'tooLarge'
      : await readTable(path.basename(file), readFileSync(file));
  if (typeof table === 'string') throw new Error(`${t('import.refused')}. ${t(`import.faults.${table}`)}`);

  const answers: Answers = {
    glucose: values.glucose ? oneOf(GLUCOSE_UNITS, values.glucose) : undefined,
    weight: values.weight ? oneOf(WEIGHT_UNITS, values.weight) : undefined,
    dates: values.dates ? oneOf(DATE_ORDERS, values.dates) : undefined,
    columns: values.map ? readMap(values.map, table.columns.length) : undefined,
  };
  const emptyLogbook = {
    today: dayOf(new Date()),
    medications: [],
    hasUnnamedInsulin: false,
    newNames: newInsulinNames(wording),
    recordsIn: async () => [],
  };
  const preview = await previewImport(table, answers, emptyLogbook);

  for (const { index, heading, role, samples } of preview.columns) {
    if (role === 'unknown' && samples.length > 0)
      console.error(`Column ${index + 1} is not recognised: "${heading}" (${samples.join('; ')})`);
  }
  if (!preview.plan) {
    console.error(openQuestions(preview, answers).join('\n'));
    return 2;
  }
  const { added, remarks, medications } = preview.plan;
  for (const remark of remarks) {
    const fate = t(isChange(remark) ? 'import.counts.changed' : 'import.counts.skipped');
    console.error(
      `Line ${remark.line}: ${fate}. ${t(`import.reasons.${remark.reason}`)}: ${singleLine(shortened(remark.text, 200))}`,
    );
  }
  process.stdout.write(
    toCsv(added.map(({ draft }) => draft).sort(compareRecords), { settings: DEFAULT_SETTINGS, medications }),
  );
  return 0;
}

run().then(
  (code) => (process.exitCode = code),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
