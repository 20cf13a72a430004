import type { ReactNode } from 'react';

import type { AsyncData } from '~/hooks/useAsyncData';

import { ErrorState } from './ErrorState';
import { LoadingState } from './ui/LoadingState';

interface AsyncContentProps<Data> {
  state: AsyncData<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `state`, or `children` once it has data. */
export function AsyncContent<Data>({ state, children }: AsyncContentProps<Data>) {
  switch (state.status) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return <ErrorState error={state.error} onRetry={state.retry} />;
    case 'success':
      return children(state.data);
  }
}
