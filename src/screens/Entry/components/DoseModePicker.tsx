import { Segments } from '../../../components/ui/Choices';
import { TickTile } from '../../../components/ui/TickTile';
import { useWording } from '../../../context/wording';
import { DOSE_MODES } from '../../../domain/medications';
import type { EntryDose } from '../hooks/useEntryDose';

interface DoseModePickerProps {
  dose: EntryDose;
}

/** Whether a medication is logged as a check or as a number, and the check itself. */
export function DoseModePicker({ dose }: DoseModePickerProps) {
  const { t } = useWording();
  return (
    <>
      <Segments
        label={t('entry.mode')}
        options={DOSE_MODES}
        value={dose.mode}
        labelOf={(mode) => t(`entry.modes.${mode}`)}
        onChange={dose.setMode}
      />
      {dose.mode === 'check' && (
        <TickTile
          label={t('units.taken')}
          ticked={dose.isChecked}
          onToggle={() => dose.setChecked(!dose.isChecked)}
        />
      )}
    </>
  );
}
