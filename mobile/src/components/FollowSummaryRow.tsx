import { useTranslation } from 'react-i18next';

import { type FollowSummary, getFollowArea } from '~/lib/follow';
import { formatPosition } from '~/lib/position';

import { TaxonRow } from './TaxonRow';
import { Icon } from './ui/Icon';
import { UnreadCount } from './UnreadCount';

/** The taxon, area and unread count of a Follow, as the content of a row that navigates. */
export function FollowSummaryRow({ follow }: { follow: FollowSummary }) {
  const { t } = useTranslation();
  const position = formatPosition(getFollowArea(follow).centre);
  const captionLines: string[] = [t('follows.area', { radiusKm: follow.radiusKm, position })];
  if (follow.syncState !== 'synced') {
    captionLines.push(t(`follows.syncState.${follow.syncState}`));
  }
  return (
    <TaxonRow
      taxon={follow.taxon}
      caption={captionLines.join('\n')}
      trailing={
        <>
          {follow.syncState === 'rejected' && <Icon name="alert-circle-outline" color="danger" />}
          <UnreadCount count={follow.unreadCount} />
          <Icon name="chevron-forward" size={18} color="caption" />
        </>
      }
    />
  );
}
