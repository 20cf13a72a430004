import { create } from 'zustand';

type TransferKind = 'export' | 'restore';

export interface TransferProgress {
  unit: 'photos' | 'entries';
  completedCount: number;
  totalCount: number;
}

export interface TransferOutcome {
  message: string;
  /** What a successful transfer left out. */
  warnings?: string[];
  isFailure?: boolean;
}

export interface TransferContext {
  signal: AbortSignal;
  reportProgress: (progress: TransferProgress) => void;
}

type TransferState =
  | { status: 'idle' }
  | { status: 'running'; kind: TransferKind; progress?: TransferProgress }
  | { status: 'finished'; outcome: TransferOutcome };

/** The running or last export or restore. It continues when the user leaves the screen. */
export const useTransferStore = create<TransferState>(() => ({ status: 'idle' }));

let activeTransfer: { controller: AbortController; completion: Promise<void> } | undefined;

/**
 * Runs `work` unless a transfer is already running. `work` resolves to undefined if there is no
 * outcome to show. An error after cancellation is dropped.
 */
export function runTransfer(
  kind: TransferKind,
  work: (context: TransferContext) => Promise<TransferOutcome | undefined>,
): Promise<void> {
  if (activeTransfer !== undefined) {
    return Promise.resolve();
  }
  const controller = new AbortController();
  const reportProgress = (progress?: TransferProgress) =>
    useTransferStore.setState({ status: 'running', kind, progress }, true);
  const finishTransfer = (outcome?: TransferOutcome) => {
    activeTransfer = undefined;
    useTransferStore.setState(outcome ? { status: 'finished', outcome } : { status: 'idle' }, true);
  };

  reportProgress();
  const completion = work({ signal: controller.signal, reportProgress }).then(
    finishTransfer,
    (error: unknown) => {
      finishTransfer();
      if (!controller.signal.aborted) {
        throw error;
      }
    },
  );
  activeTransfer = { controller, completion };
  return completion;
}

export function cancelTransfer(): void {
  activeTransfer?.controller.abort();
}

export function clearTransferOutcome(): void {
  if (activeTransfer === undefined) {
    useTransferStore.setState({ status: 'idle' }, true);
  }
}

/** Cancels the running transfer, waits until it has closed its files, and clears the outcome. */
export async function resetTransfer(): Promise<void> {
  cancelTransfer();
  await activeTransfer?.completion;
  clearTransferOutcome();
}
