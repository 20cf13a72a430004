import { FollowSummaryRow } from '~/components/FollowSummaryRow';
import { DeletableRow } from '~/components/ui/DeletableRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { FollowSummary } from '~/lib/follow';
import { getDisplayName } from '~/lib/taxon';
import { useRootNavigation } from '~/navigation/routes';
import { deleteFollow } from '~/stores/follows';

export function FollowRow({ follow }: { follow: FollowSummary }) {
  const navigation = useRootNavigation();
  const deletion = useAsyncAction(deleteFollow);
  return (
    <DeletableRow
      itemName={getDisplayName(follow.taxon)}
      onPress={() => navigation.navigate('FollowRecords', { followId: follow.id })}
      onDelete={() => deletion.run(follow.id)}
    >
      <FollowSummaryRow follow={follow} />
    </DeletableRow>
  );
}
