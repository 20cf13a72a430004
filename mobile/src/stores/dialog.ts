import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().confirmation?.resolve(isConfirmed);
  useDialogStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves to true if the user confirms. An open dialog is cancelled first. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ confirmation: { ...options, resolve } }),
  );
}
