import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { EmptyState } from '~/components/ui/EmptyState';
import { MenuRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { ScreenProps } from '~/navigation/routes';
import { loadFollows } from '~/stores/follows';

import { CheckStatus } from './CheckStatus';
import { FollowRow } from './FollowRow';

export function FollowsScreen({ navigation }: ScreenProps<'Follows'>) {
  const { t } = useTranslation();
  const followsState = useAsyncData(loadFollows, ['follows']);
  const openSpeciesSearch = () => navigation.navigate('SpeciesSearch');
  return (
    <ScrollScreen>
      <AsyncContent state={followsState}>
        {(follows) =>
          follows.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              title={t('follows.list.emptyTitle')}
              hint={t('follows.list.emptyHint')}
              action={{ label: t('common.screens.SpeciesSearch'), onPress: openSpeciesSearch }}
            />
          ) : (
            <>
              {follows.map((follow) => (
                <FollowRow key={follow.id} follow={follow} />
              ))}
              <MenuRow
                hasChevron
                icon="add-circle-outline"
                label={t('follows.list.add')}
                onPress={openSpeciesSearch}
              />
              <CheckStatus followCount={follows.length} />
            </>
          )
        }
      </AsyncContent>
    </ScrollScreen>
  );
}
