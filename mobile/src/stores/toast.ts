import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
  /** Called when the toast is dismissed or replaced without its action having been pressed. */
  onExpire?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function replaceToast(toast: Toast | null): void {
  const previousToast = useToastStore.getState().toast;
  useToastStore.setState({ toast });
  previousToast?.onExpire?.();
}

export function showToast(toast: Toast): void {
  replaceToast(toast);
}

export function dismissToast(): void {
  replaceToast(null);
}

export function pressToastAction(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.action?.onPress();
}
