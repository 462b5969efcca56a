import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useSettings } from '../../../context/profile';
import { useSettingsChange } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { regionUsesMmol } from '../../../domain/measures';

/** Offers mmol/L in one tap, in regions whose meters show it. */
export function UnitOffer() {
  const { t, region, number } = useWording();
  const { glucoseUnit } = useSettings();
  const changeSettings = useSettingsChange();
  if (glucoseUnit === 'mmol/L' || !regionUsesMmol(region)) return null;
  return (
    <Card>
      <AppText centered>{t('main.mmolOffer', { example: number(5.8) })}</AppText>
      <Button small label={t('main.useMmol')} onPress={() => changeSettings({ glucoseUnit: 'mmol/L' })} />
    </Card>
  );
}
