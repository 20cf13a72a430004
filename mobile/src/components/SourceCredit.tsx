import type { DatasetCredit } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { findSourceLink } from '~/lib/sourceLink';

import { Text } from './ui/Text';

/** Shows the source and licence of a Fact or a data set. A URL becomes a link named by its host. */
export function SourceCredit({ credit: { source, licence } }: { credit: DatasetCredit }) {
  const { t } = useTranslation();
  const link = findSourceLink(source);
  const linkOpening = useAsyncAction((url: string) => Linking.openURL(url));
  return (
    <Text variant="caption">
      {link ? (
        <>
          {link.textBefore}
          <Text
            role="link"
            variant="caption"
            onPress={() => linkOpening.run(link.url)}
            className="text-link underline"
          >
            {link.host}
          </Text>
          {link.textAfter}
        </>
      ) : (
        source
      )}
      {t('map.credits.separator')}
      {licence}
    </Text>
  );
}
