import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createWording } from '../../src/i18n/wording';

const reading = (type, date, slot, value, medicationId = null) => ({
  type,
  date,
  slot,
  value,
  checked: value === null,
  medicationId,
});

export const glucose = (date, slot, value) => reading('glucose', date, slot, value);
export const insulin = (date, slot, value, medicationId = null) =>
  reading('insulin', date, slot, value, medicationId);
export const pill = (date, slot, medicationId, value = null) =>
  reading('medication', date, slot, value, medicationId);
export const weight = (date, value) => reading('weight', date, 'none', value);
export const extra = (date, time, value, slot = 'none') => ({
  type: 'extra_glucose',
  date,
  time,
  slot,
  value,
});
export const memo = (date, text) => ({ type: 'memo', date, text });

/** Drafts as storage would hand them back. */
export const stored = (drafts) =>
  drafts.map((draft, index) => {
    const updatedAt = '2026-01-01T00:00:00.000Z';
    return draft.type === 'memo'
      ? { ...draft, updatedAt }
      : { ...draft, id: index + 1, createdAt: updatedAt, updatedAt };
  });

export const named = (id, name, kind = 'medication', active = true) => ({
  id,
  name,
  kind,
  active,
  lastMode: 'check',
});

export const profileWith = (settings = {}, medications = []) => ({
  settings: { ...DEFAULT_SETTINGS, ...settings },
  medications,
});

export const english = createWording({ language: 'en', region: 'US', decimalMark: '.', uses24Hours: false });
export const japanese = createWording({ language: 'ja', region: 'JP', decimalMark: '.', uses24Hours: true });
