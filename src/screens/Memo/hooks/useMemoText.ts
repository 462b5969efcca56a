import { useCallback, useState } from 'react';
import { fitMemo } from '../../../domain/memo';

/**
 * The memo field's text. Setting an input's value disturbs Japanese composition, so the input keeps
 * its own text, and is given a value only at the moment when something has to be taken out.
 */
export function useMemoText(initial: string) {
  const [state, setState] = useState({
    text: initial,
    lastSet: initial,
    isCorrected: false,
    hadEmoji: false,
    wasCut: false,
  });

  const onChangeText = useCallback((typed: string) => {
    const { text, hadEmoji, wasCut } = fitMemo(typed);
    const isCorrected = text !== typed;
    setState((before) => ({
      text,
      isCorrected,
      lastSet: isCorrected ? text : before.lastSet,
      // The message outlasts the next keystroke, or a fast typist would never see it.
      hadEmoji: hadEmoji || (before.hadEmoji && text.length >= before.text.length),
      wasCut,
    }));
  }, []);

  const { text, hadEmoji, wasCut, isCorrected, lastSet } = state;
  return {
    text,
    hadEmoji,
    wasCut,
    inputProps: { onChangeText, [isCorrected ? 'value' : 'defaultValue']: lastSet },
  };
}
