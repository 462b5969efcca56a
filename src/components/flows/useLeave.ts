import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef } from 'react';
import { useWording } from '../../context/wording';
import { ask } from './ask';
import { goBack } from './navigation';

/** Going back from unsaved work asks first. `leave`, for Save and Cancel, does not. */
export function useLeave(hasUnsavedWork: boolean) {
  const { t } = useWording();
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  const mayDiscard = async (title: string, message: string) =>
    !hasUnsavedWork ||
    ask({
      glyph: Undo,
      title,
      message,
      cancelLabel: t('leave.stay'),
      answers: [{ value: true, label: t('leave.discard') }],
    });

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave = isLeaving.current || (await mayDiscard(t('leave.title'), t('leave.message')));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    mayDiscard,
    /** A screen stays up for a moment after it is left, and must not save again then. */
    hasLeft: () => isLeaving.current,
    leave() {
      if (isLeaving.current) return;
      isLeaving.current = true;
      goBack();
    },
  };
}
