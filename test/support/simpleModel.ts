// The logbook in its plainest terms: a list of records that name their drug. It shares no code with the app.
const spotOf = ({ type, date, slot, time, name }) =>
  type === 'extra_glucose' ? `${date} ${time}` : `${date} ${type} ${slot} ${name}`;

export const lineOf = (record) => `${spotOf(record)} ${record.slot} = ${record.text ?? record.value}`;

export const occupantOf = (model, record) => model.records.find((other) => spotOf(other) === spotOf(record));

export function withRecord(model, record, { replace = true, editing } = {}) {
  const occupant = record.type === 'extra_glucose' ? undefined : occupantOf(model, record);
  if (occupant && occupant !== editing && !replace) return model;
  return {
    ...model,
    records: [...model.records.filter((other) => other !== occupant && other !== editing), record],
  };
}

export const withoutRecord = (model, record) => ({
  ...model,
  records: model.records.filter((other) => other !== record),
});

export function renamed(model, from, to) {
  const rename = (item) => (item.name === from ? { ...item, name: to } : item);
  return { ...model, names: model.names.map(rename), records: model.records.map(rename) };
}

export function withName(model, kind, name, active) {
  return { ...model, names: [...model.names.filter((other) => other.name !== name), { kind, name, active }] };
}

export const hasRoom = (model, kind) =>
  kind !== 'insulin' || model.names.filter((one) => one.kind === kind && one.active).length < 2;

export function imported(model, records, usesFile) {
  // Of new insulins, the most recently used get the places in the user's list.
  const lastUse = ({ name }) =>
    records
      .filter((other) => other.name === name)
      .map(({ date }) => date)
      .sort()
      .at(-1);
  for (const { type, name } of [...records].sort((a, b) => lastUse(b).localeCompare(lastUse(a)))) {
    if (name && !model.names.some((known) => known.name === name))
      model = withName(model, type, name, hasRoom(model, type));
  }
  for (const record of records) {
    const here = model.records.filter((other) => spotOf(other) === spotOf(record));
    if (here.some((other) => lineOf(other) === lineOf(record)) || (here.length > 0 && !usesFile)) continue;

    if (record.type === 'insulin' && record.value % 1)
      model = { ...model, settings: { ...model.settings, halfUnitPen: true } };
    model = withRecord(model, record, { editing: here[0] });
  }
  return model;
}

export const summaryOf = ({ settings, names, records }) =>
  [
    JSON.stringify(settings, Object.keys(settings).sort()),
    ...names.map(({ kind, name, active }) => `${kind} ${name} ${active}`).sort(),
    ...records.map(lineOf).sort(),
  ].join('\n');
