import type { DatasetCredit } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { Text } from './ui/Text';

/** Shows the source and licence of a Fact or a data set. */
export function SourceCredit({ credit: { source, licence } }: { credit: DatasetCredit }) {
  const { t } = useTranslation();
  return <Text variant="caption">{t('map.credits.line', { source, licence })}</Text>;
}
