import { create } from 'zustand';

import type { Message } from '@/i18n/message';

export interface Toast {
  message: Message;
  isError?: boolean;
  onUndo?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast): void => useToast.setState({ toast });
export const dismissToast = (): void => useToast.setState({ toast: null });

/** An offer to undo holds only until the next change. */
export function withdrawUndoOffer(): void {
  if (useToast.getState().toast?.onUndo) dismissToast();
}
