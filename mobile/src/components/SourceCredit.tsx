import type { DatasetCredit } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAsyncAction } from '~/hooks/useAsyncAction';

import { Text } from './ui/Text';

/** Captures a URL at the end of a credit, and its host. */
const TRAILING_URL_PATTERN = /https?:\/\/([\w.-]+)\/\S*$/;

/** Shows the source and licence of a Fact or a data set. A URL becomes a link named by its host. */
export function SourceCredit({ credit: { source, licence } }: { credit: DatasetCredit }) {
  const { t } = useTranslation();
  const [url = '', host] = TRAILING_URL_PATTERN.exec(source) ?? [];
  const linkOpening = useAsyncAction(() => Linking.openURL(url));
  return (
    <Text variant="caption">
      {source.slice(0, source.length - url.length)}
      {host !== undefined && (
        <Text
          role="link"
          variant="caption"
          onPress={() => linkOpening.run()}
          className="text-link underline"
        >
          {host}
        </Text>
      )}
      {t('map.credits.separator')}
      {licence}
    </Text>
  );
}
