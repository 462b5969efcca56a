import { parse } from 'csv-parse/sync';
import { csvName, toCsv } from '../../src/domain/csv';
import { extra, glucose, insulin, memo, named, pill, profileWith, weight } from '../support/records';

const DAY = '2026-03-14';

it('writes the promised layout, in the user’s units', () => {
  const profile = profileWith({ glucoseUnit: 'mmol/L', weightUnit: 'lb' }, [
    named(1, 'Long', 'insulin'),
    named(2, 'メトホルミン', 'medication', false),
  ]);
  const records = [
    extra(DAY, '03:10', 56),
    weight(DAY, 79.605),
    glucose(DAY, 'before_breakfast', 108),
    pill(DAY, 'breakfast', 2),
    insulin(DAY, 'bedtime', 0, 1),
    memo(DAY, 'a "b", c'),
    memo('2026-03-15', '散歩'),
  ];
  expect(toCsv(records, profile).split('\r\n')).toEqual([
    '\uFEFFdate,slot,type,medication,value,checked,memo',
    '"2026-03-14","03:10","extra_glucose","","3.1","false","a ""b"", c"',
    '"2026-03-14","none","weight","","175.5","false","a ""b"", c"',
    '"2026-03-14","before_breakfast","glucose","","6.0","false","a ""b"", c"',
    '"2026-03-14","breakfast","medication","メトホルミン","","true","a ""b"", c"',
    '"2026-03-14","bedtime","insulin","Long","0","false","a ""b"", c"',
    '"2026-03-15","none","memo","","","false","散歩"',
    '',
  ]);
  expect(csvName({ from: DAY, to: '2026-03-15' }, profile.settings)).toBe(
    'sevenpoint-20260314-20260315-mmolL-lb.csv',
  );
});

it.each(['=1+1', '+1', '-2 units', '@home', '＝1', '＋1', '－1', '＠a', '\tx', "'quoted"])(
  'keeps %j from being run as a formula',
  (text) => {
    const csv = toCsv([pill(DAY, 'lunch', 1), memo(DAY, text)], profileWith({}, [named(1, text)]));
    expect(parse(csv, { bom: true, columns: true })).toMatchObject([
      { medication: `'${text}`, memo: `'${text}` },
    ]);
  },
);
