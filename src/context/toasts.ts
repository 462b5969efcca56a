import { create } from 'zustand';

export type ToastTone = 'success' | 'info' | 'error';

export interface Toast {
  id: number;
  text: string;
  tone: ToastTone;
}

/** One at a time: the newest outcome is the one that is true now. */
export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;

export function showToast(text: string, tone: ToastTone = 'success'): void {
  useToast.setState({ toast: { id: ++lastId, text, tone } });
}

export const hideToast = (): void => useToast.setState({ toast: null });
