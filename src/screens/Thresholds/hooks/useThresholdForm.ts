import { useState } from 'react';
import { useLeave } from '../../../components/flows/useLeave';
import { useAction } from '../../../context/action';
import { useSettings } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import {
  DEFAULT_THRESHOLDS,
  THRESHOLD_KEYS,
  thresholdsOutOfOrder,
  thresholdText,
  type ThresholdKey,
  type Thresholds,
} from '../../../domain/grades';
import { MEASURES } from '../../../domain/measures';
import { readTypedNumber } from '../../../domain/typedNumber';
import { describeAllowed } from '../../../i18n/describe';

/** The seven fields. One that is not typed in keeps its mg/dL, which would drift through mmol/L. */
export function useThresholdForm() {
  const settings = useSettings();
  const wording = useWording();
  const { saveSettings } = useStorage();
  const { run } = useAction();
  const [base, setBase] = useState<Thresholds>(settings);
  const [typed, setTyped] = useState<Partial<Record<ThresholdKey, string>>>({});

  const unit = settings.glucoseUnit;
  const thresholds = { ...DEFAULT_THRESHOLDS };
  const errors = new Map<ThresholdKey, string>();
  for (const key of THRESHOLD_KEYS) {
    const text = typed[key];
    const number = text === undefined ? undefined : readTypedNumber(text, MEASURES[unit]);
    thresholds[key] = number?.status === 'valid' ? number.stored : base[key];
    if (number && number.status !== 'valid') errors.set(key, describeAllowed(MEASURES[unit], unit, wording));
  }
  if (errors.size === 0) {
    for (const key of thresholdsOutOfOrder(thresholds)) errors.set(key, wording.t('thresholds.mustIncrease'));
  }
  const { leave } = useLeave(
    errors.size > 0 || THRESHOLD_KEYS.some((key) => thresholds[key] !== settings[key]),
  );

  return {
    field: (key: ThresholdKey) => ({
      unit,
      text: typed[key] ?? wording.number(thresholdText(key, base[key], unit)),
      error: errors.get(key),
      onChange: (text: string) => setTyped({ ...typed, [key]: text }),
    }),
    preview: errors.size === 0 ? thresholds : base,
    canSave: errors.size === 0,
    reset() {
      setBase(DEFAULT_THRESHOLDS);
      setTyped({});
    },
    save: () =>
      run(async () => {
        await saveSettings(thresholds);
        showToast(wording.t('thresholds.saved'));
        leave();
      }),
    cancel: leave,
  };
}
