import { useState } from 'react';
import { useAction } from '../../context/action';
import { useWording } from '../../context/wording';
import { tidyName, type NameProblem } from '../../domain/medications';
import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { TextField } from '../ui/TextField';

interface NameDialogProps {
  title: string;
  initial?: string;
  note?: string;
  problemOf(name: string): NameProblem | null;
  /** Closes the dialog when it succeeds. If it rejects, the dialog stays with the name in it. */
  onSave(name: string): Promise<void>;
}

/** Asks for a name, and says beside the field why one is refused. */
export function NameDialog({ title, initial = '', note, problemOf, onSave }: NameDialogProps) {
  const { t } = useWording();
  const { run } = useAction();
  const [typed, setTyped] = useState(initial);
  const [refused, setRefused] = useState<{ name: string; problem: NameProblem }>();
  const name = tidyName(typed);

  function save() {
    const problem = problemOf(name);
    if (problem) setRefused({ name, problem });
    else void run(() => onSave(name));
  }

  return (
    <Dialog title={title} buttons={[{ label: t('common.save'), primary: true, onPress: save }]}>
      <TextField
        label={t('names.label')}
        placeholder={t('names.label')}
        defaultValue={initial}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus
        autoCorrect={false}
      />
      <FieldMessage text={refused?.name === name && t(`names.problems.${refused.problem}`)} />
      {note !== undefined && (
        <AppText variant="detail" color="muted">
          {note}
        </AppText>
      )}
    </Dialog>
  );
}
