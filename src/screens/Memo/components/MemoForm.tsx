import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { DateField } from '../../../components/ui/DateTimeField';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { TextField } from '../../../components/ui/TextField';
import { useWording } from '../../../context/wording';
import { MEMO_LIMIT } from '../../../domain/memo';
import { countCharacters } from '../../../domain/text';
import { space } from '../../../theme';
import { useMemoForm, type MemoFormProps } from '../hooks/useMemoForm';

/** The date, the text and its counter. */
export function MemoForm(props: MemoFormProps) {
  const { t, number } = useWording();
  const limit = number(MEMO_LIMIT);
  const { field, ...form } = useMemoForm(props);
  const buttons = [
    { label: t('common.cancel'), onPress: form.cancel },
    { label: t('common.save'), primary: true, disabled: !form.canSave, onPress: form.save },
  ];
  return (
    <Screen title={t('types.memo')} footer={<ButtonRow buttons={buttons} />}>
      <DateField label={t('common.date')} value={props.date} onChange={form.changeDate} />
      <TextField
        label={t('types.memo')}
        placeholder={t('memo.placeholder')}
        multiline
        submitBehavior="blurAndSubmit"
        autoFocus={props.saved === null}
        style={styles.field}
        {...field.inputProps}
      />
      <View style={styles.beneath}>
        <View style={styles.messages}>
          <FieldMessage text={field.hadEmoji && t('memo.noEmoji')} />
          <FieldMessage text={field.wasCut && t('memo.full', { limit })} />
        </View>
        <AppText variant="label" color="muted">
          {t('memo.counter', { used: number(countCharacters(field.text)), limit })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 132, paddingTop: space.md, textAlignVertical: 'top' },
  beneath: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
  messages: { flex: 1 },
});
