import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { EmptyState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import { type ScreenProps, useRootNavigation } from '~/navigation/routes';
import { deleteFollow, loadFollowDetails } from '~/stores/follows';

import { FollowRecordList } from './FollowRecordList';

function StopFollowingButton({ followId }: { followId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deletion = useAsyncAction(async () => {
    navigation.goBack();
    await deleteFollow(followId);
  });
  return (
    <IconButton
      icon="trash-outline"
      label={t('follows.records.stopFollowing')}
      onPress={deletion.run}
    />
  );
}

export function FollowRecordsScreen({ navigation, route }: ScreenProps<'FollowRecords'>) {
  const { t } = useTranslation();
  const { followId } = route.params;
  const detailsState = useAsyncData(
    useCallback(() => loadFollowDetails(followId), [followId]),
    ['follows'],
  );
  const hasFollow = detailsState.data !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: hasFollow ? () => <StopFollowingButton followId={followId} /> : undefined,
    });
  }, [followId, hasFollow, navigation]);

  return (
    <AsyncContent state={detailsState}>
      {(details) =>
        details ? (
          <FollowRecordList key={details.follow.id} {...details} />
        ) : (
          <EmptyState
            icon="notifications-off-outline"
            title={t('follows.records.missingTitle')}
            hint={t('follows.records.missingHint')}
            action={{
              label: t('follows.create.manage'),
              onPress: () => navigation.popTo('Follows'),
            }}
          />
        )
      }
    </AsyncContent>
  );
}
