import { present } from '../../context/overlays';
import { useProfile } from '../../context/profile';
import { useRead, useStorage } from '../../context/storage';
import { useWording } from '../../context/wording';
import {
  activeOfKind,
  additionProblem,
  renameProblem,
  type DoseType,
  type Medication,
} from '../../domain/medications';
import { ask } from '../flows/ask';
import { TYPE_GLYPHS } from '../ui/icons';
import { NameDialog } from './NameDialog';

/** Adds a name. For the first insulin, it asks whether the earlier doses were that one. */
function AddName({ kind, onAdded }: { kind: DoseType; onAdded(id: number): void }) {
  const { t } = useWording();
  const { medications } = useProfile();
  const { logbook, change } = useStorage();

  async function adoptsUnnamed(name: string): Promise<boolean | undefined> {
    const count = activeOfKind(medications, kind).length === 0 ? await logbook.countDoses(kind, null) : 0;
    if (count === 0) return false;
    return ask({
      glyph: TYPE_GLYPHS[kind],
      title: t('names.adoptTitle', { name }),
      message: t('names.adoptMessage', { count }),
      answers: [
        { value: false, label: t('names.leaveUnnamed') },
        { value: true, label: t('names.adopt') },
      ],
    });
  }

  async function save(name: string) {
    const adopts = await adoptsUnnamed(name);
    if (adopts !== undefined) onAdded(await change(() => logbook.addMedication(kind, name, adopts)));
  }

  return (
    <NameDialog
      title={t(`names.add.${kind}`)}
      problemOf={(name) => additionProblem(medications, kind, name)}
      onSave={save}
    />
  );
}

/** Renames, and says beforehand how many records that changes. */
function Rename({ medication, onDone }: { medication: Medication; onDone(): void }) {
  const { t } = useWording();
  const { medications } = useProfile();
  const { change } = useStorage();
  const { data: count } = useRead(['doses', medication.id], (logbook) =>
    logbook.countDoses(medication.kind, medication.id),
  );
  return (
    <NameDialog
      title={t('names.rename', { name: medication.name })}
      initial={medication.name}
      note={count === undefined ? undefined : t('names.renameEffect', { count })}
      problemOf={(name) => renameProblem(medications, medication, name)}
      onSave={(name) => change((logbook) => logbook.renameMedication(medication, name)).then(onDone)}
    />
  );
}

/** Resolves with the new name's id, or with undefined if the user backs out. */
export const addName = (kind: DoseType) =>
  present<number>((answer) => <AddName kind={kind} onAdded={answer} />);

export const rename = (medication: Medication) =>
  present<void>((answer) => <Rename medication={medication} onDone={answer} />);
