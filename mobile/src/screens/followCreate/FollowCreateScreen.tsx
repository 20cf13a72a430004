import { useCallback } from 'react';

import { AsyncContent } from '~/components/AsyncContent';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { ScreenProps } from '~/navigation/routes';
import { loadFollowDefaults } from '~/stores/followDefaults';

import { FollowForm } from './FollowForm';

export function FollowCreateScreen({ route }: ScreenProps<'FollowCreate'>) {
  const { taxonId } = route.params;
  const defaultsState = useAsyncData(
    useCallback((signal: AbortSignal) => loadFollowDefaults(taxonId, signal), [taxonId]),
  );
  return (
    <AsyncContent state={defaultsState}>
      {({ taxon, area }) => <FollowForm taxon={taxon} initialArea={area} />}
    </AsyncContent>
  );
}
