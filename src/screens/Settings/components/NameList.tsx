import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { ask } from '../../../components/flows/ask';
import { addName, rename } from '../../../components/names/nameDialogs';
import { IconButton } from '../../../components/ui/Button';
import { ActionRow, IconRow } from '../../../components/ui/IconRow';
import { TYPE_GLYPHS } from '../../../components/ui/icons';
import { Section } from '../../../components/ui/Section';
import { useAction } from '../../../context/action';
import { useProfile } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { activeOfKind, hasRoomFor, type DoseType, type Medication } from '../../../domain/medications';

interface NameListProps {
  kind: DoseType;
  title: string;
  hint?: string;
}

/** The names of one kind, to add, rename and delete. */
export function NameList({ kind, title, hint, children }: PropsWithChildren<NameListProps>) {
  const { t } = useWording();
  const { medications } = useProfile();
  const { change } = useStorage();
  const { run } = useAction();

  const retire = ({ id, name }: Medication) =>
    run(async () => {
      const question = {
        glyph: Trash,
        title: t('names.removeTitle', { name }),
        message: t('names.removeMessage'),
      };
      if (await ask({ ...question, answers: [{ value: true, label: t('common.delete') }] })) {
        await change((logbook) => logbook.retireMedication(id));
      }
    });

  return (
    <Section glyph={TYPE_GLYPHS[kind]} title={title}>
      {activeOfKind(medications, kind).map((medication) => (
        <IconRow key={medication.id} glyph={TYPE_GLYPHS[kind]} label={medication.name}>
          <IconButton
            glyph={Pencil}
            label={t('names.rename', { name: medication.name })}
            onPress={() => rename(medication)}
          />
          <IconButton
            glyph={Trash}
            label={t('names.remove', { name: medication.name })}
            onPress={() => retire(medication)}
          />
        </IconRow>
      ))}
      {hasRoomFor(medications, kind) && (
        <ActionRow glyph={Plus} label={t(`names.add.${kind}`)} hint={hint} onPress={() => addName(kind)} />
      )}
      {children}
    </Section>
  );
}
