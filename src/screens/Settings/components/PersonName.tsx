import FileText from 'lucide-react-native/icons/file-text';
import User from 'lucide-react-native/icons/user-round';
import { NameDialog } from '../../../components/names/NameDialog';
import { ActionRow } from '../../../components/ui/IconRow';
import { Section } from '../../../components/ui/Section';
import { present } from '../../../context/overlays';
import { useSettings } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { spellingProblem } from '../../../domain/medications';

/** The name printed on the PDF. It may be left empty. */
export function PersonName() {
  const { t } = useWording();
  const { personName } = useSettings();
  const { saveSettings } = useStorage();
  const edit = () =>
    present<void>((close) => (
      <NameDialog
        title={t('settings.personName')}
        initial={personName}
        problemOf={(name) => (name === '' ? null : spellingProblem(name))}
        onSave={(name) => saveSettings({ personName: name }).then(close)}
      />
    ));
  return (
    <Section glyph={FileText} title={t('settings.report')}>
      <ActionRow
        glyph={User}
        label={t('settings.personName')}
        hint={personName || t('settings.noPersonName')}
        onPress={edit}
      />
    </Section>
  );
}
