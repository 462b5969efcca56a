import type { ReactNode } from 'react';
import { create } from 'zustand';
import { requiredContext } from './required';

export interface Overlay {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

/** Open sheets and dialogs, lowest first. */
export const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));

export const [DismissContext, useDismiss] = requiredContext<() => void>('Overlay');

let lastId = 0;

/** Puts an overlay on top until the returned function is called. `dismiss` answers the user's going back. */
export function openOverlay(content: ReactNode, dismiss: () => void): () => void {
  const id = ++lastId;
  useOverlays.setState(({ stack }) => ({ stack: [...stack, { id, content, dismiss }] }));
  return () => useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.id !== id) }));
}

/** Shows a sheet or dialog. Resolves with its answer, or with undefined if it is dismissed. */
export function present<Answer>(
  render: (answer: (value: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const close = openOverlay(render(answer), () => answer());
    function answer(value?: Answer) {
      close();
      resolve(value);
    }
  });
}

export function dismissOverlays(): void {
  for (const overlay of useOverlays.getState().stack) overlay.dismiss();
}
