import type { Shell } from '../../src/services/services';

let lastFocused: HTMLElement | undefined;
// A control loses focus as soon as an overlay covers it, so it is noted beforehand.
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && target.matches('button, [tabindex="0"]')) lastFocused = target;
});

export const shell: Shell = {
  // An ordinary screen takes the list beneath it out of the layout, and FlashList then mounts every row.
  presentation: 'transparentModal',

  /** Escape stands in for Android's back button. */
  interceptBack(onBack) {
    const listener = (event: KeyboardEvent) => event.key === 'Escape' && onBack();
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  },

  moveFocus(view) {
    const opener = lastFocused;
    const element = view as unknown as HTMLElement;
    if (!element.closest('[role="dialog"]')?.contains(document.activeElement))
      element.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  },
};
