import fc from 'fast-check';
import { shiftDay, timeFromParts } from '../../src/domain/days';
import { MEASURES, toStored } from '../../src/domain/measures';
import { DATA_TYPES, placeOf } from '../../src/domain/records';
import { DEFAULT_SETTINGS, GRAPH_RANGES, TEXT_SIZES, THEME_CHOICES } from '../../src/domain/settings';
import { DOSE_SLOTS, GLUCOSE_SLOTS, glucoseSlotAt } from '../../src/domain/slots';
import { folded } from '../../src/domain/text';
import { extra, glucose, insulin, memo, named, pill, stored, weight } from './records';

const between = (min, max) => fc.integer({ min, max });
const oneOf = (options) => fc.constantFrom(...options);
const made = (make, ...parts) => fc.tuple(...parts).map((values) => make(...values));

/** Text full of what trips up CSV, SQL and HTML. */
const anyText = (maxLength) =>
  fc
    .string({ unit: oneOf([...'aZ1 ,;"\'=+-@＝<>&%_\\|朝食ｶ𠮷é']), minLength: 1, maxLength, size: 'max' })
    .map((text) => text.trim())
    .filter(Boolean);

const anyDay = between(0, 11).map((offset) => shiftDay('2026-02-23', offset));
const anyTime = made(timeFromParts, between(0, 23), between(0, 59));
const mgdl = between(20, 600);
const halves = (max) => between(0, max * 2).map((count) => count / 2);
const kg = fc.oneof(
  between(200, 3000).map((tenths) => tenths / 10),
  between(441, 6613).map((tenths) => toStored(tenths / 10, MEASURES.lb)),
);

/** Ids 1 to 3 are insulins, of which the third is deleted, and 4 to 6 are medications. */
const anyReading = fc.oneof(
  made(glucose, anyDay, oneOf(GLUCOSE_SLOTS), mgdl),
  made(insulin, anyDay, oneOf(DOSE_SLOTS), halves(100), oneOf([null, 1, 2, 3])),
  made(pill, anyDay, oneOf(DOSE_SLOTS), between(4, 6), fc.option(halves(99))),
  made(weight, anyDay, kg),
);
const anyExtraCheck = made(
  (day, time, value) => extra(day, time, value, glucoseSlotAt(time)),
  anyDay,
  anyTime,
  mgdl,
);
const anyMemo = made(memo, anyDay, anyText(50));

const anySettings = fc
  .record({
    glucoseUnit: oneOf(['mg/dL', 'mmol/L']),
    weightUnit: oneOf(['kg', 'lb']),
    lowLimit: between(20, 108),
    postFairMax: between(180, 600),
    graphRange: oneOf(GRAPH_RANGES),
    graphTypes: fc.shuffledSubarray([...DATA_TYPES]),
    listTypes: fc.shuffledSubarray([...DATA_TYPES]),
    halfUnitPen: fc.boolean(),
    largePrint: fc.boolean(),
    summaryPage: fc.boolean(),
    theme: oneOf(THEME_CHOICES),
    language: oneOf(['system', 'en', 'ja']),
    textSize: oneOf(TEXT_SIZES),
    personName: anyText(30),
  })
  .map((changes) => ({ ...DEFAULT_SETTINGS, ...changes }));

const keyOf = (draft) => `${placeOf(draft)} ${draft.time}`;

export const anyLogbook = made(
  (settings, names, drafts) => ({
    settings,
    medications: names.map((name, index) =>
      named(index + 1, name, index < 3 ? 'insulin' : 'medication', index % 3 < 2),
    ),
    records: stored(drafts),
  }),
  anySettings,
  fc.uniqueArray(anyText(30), { minLength: 6, maxLength: 6, selector: folded }),
  fc.uniqueArray(fc.oneof(anyReading, anyReading, anyExtraCheck, anyMemo), {
    selector: keyOf,
    maxLength: 40,
    size: 'max',
  }),
);
