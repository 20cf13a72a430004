import { t } from 'i18next';

import { RequestError } from '~/lib/requestError';
import { isDiskFullError } from '~/lib/storageErrors';

import { useNetworkStore } from './network';
import { showToast } from './toast';

export type ErrorCategory = 'offline' | 'notFound' | 'serviceDown' | 'diskFull' | 'unexpected';

export function getErrorCategory(error: unknown, isOnline: boolean): ErrorCategory {
  if (!(error instanceof RequestError)) {
    return isDiskFullError(error) ? 'diskFull' : 'unexpected';
  }
  if (error.failure.status === 404) {
    return 'notFound';
  }
  return isOnline ? 'serviceDown' : 'offline';
}

export function showErrorToast(error: unknown): void {
  const category = getErrorCategory(error, useNetworkStore.getState().isOnline);
  if (category === 'unexpected') {
    console.error(error);
  }
  showToast({
    tone: 'error',
    message: `${t(`common.errors.${category}.title`)}. ${t(`common.errors.${category}.hint`)}`,
  });
}

/** Handles the error of an automatic task. A failed request is retried later. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof RequestError)) {
    console.error(error);
  }
}
