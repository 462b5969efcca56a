import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { Screen } from '../../components/layout/Screen';
import { ActionRow, SwitchRow } from '../../components/ui/IconRow';
import { Section } from '../../components/ui/Section';
import { useSettings } from '../../context/profile';
import { useSettingsChange } from '../../context/storage';
import { useWording } from '../../context/wording';
import { BackupReminder } from './components/BackupReminder';
import { Backups } from './components/Backups';
import { PeriodPicker } from './components/PeriodPicker';
import { useExportPeriod } from './hooks/useExportPeriod';
import { useExports } from './hooks/useExports';
import { usePickImport } from './hooks/usePickImport';

/** Every way in which records leave the phone, or come back to it. */
export function ExportScreen() {
  const { t } = useWording();
  const settings = useSettings();
  const change = useSettingsChange();
  const choice = useExportPeriod();
  const { mailCsv, shareCsv, createPdf } = useExports(choice.period);
  const pickImport = usePickImport();
  const disabled = !choice.hasRecords;

  return (
    <Screen title={t('export.title')}>
      <BackupReminder />
      <PeriodPicker choice={choice} />
      <Section glyph={FileText} title={t('export.forDoctor')}>
        <ActionRow
          glyph={Printer}
          label={t('export.pdf')}
          hint={t('export.pdfHint')}
          disabled={disabled}
          onPress={createPdf}
        />
        <SwitchRow
          glyph={ChartColumn}
          label={t('export.summaryPage')}
          hint={t('export.summaryPageHint')}
          isOn={settings.summaryPage}
          onChange={(summaryPage) => change({ summaryPage })}
        />
        <SwitchRow
          glyph={ALargeSmall}
          label={t('export.largePrint')}
          isOn={settings.largePrint}
          onChange={(largePrint) => change({ largePrint })}
        />
      </Section>
      <Section glyph={Table} title={t('export.forComputer')}>
        <ActionRow glyph={Mail} label={t('export.mailCsv')} disabled={disabled} onPress={mailCsv} />
        <ActionRow glyph={Share} label={t('export.shareCsv')} disabled={disabled} onPress={shareCsv} />
        <ActionRow glyph={FileInput} label={t('import.title')} hint={t('import.hint')} onPress={pickImport} />
      </Section>
      <Backups />
    </Screen>
  );
}
