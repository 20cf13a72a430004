import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { type Entry, formatPlace } from '~/lib/entry';
import { splitWallClockTime } from '~/lib/entryForm';
import { formatPosition } from '~/lib/position';
import { formatCalendarDate } from '~/lib/wallClock';

function DetailRow({ icon, text, caption }: { icon: IconName; text: string; caption?: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} />
      <View className="flex-1">
        <Text selectable className="text-main">
          {text}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
    </View>
  );
}

export function ObservationDetails({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { date, time } = splitWallClockTime(entry.observedAt);
  const getPositionCaption = () => {
    if (entry.position === null) {
      return undefined;
    }
    return entry.placeName === null
      ? t('dex.entry.rounded')
      : t('dex.form.position', { position: formatPosition(entry.position) });
  };
  return (
    <View className="gap-3 border-b border-inset bg-surface p-4">
      <DetailRow
        icon="calendar-outline"
        text={`${formatCalendarDate(date)}, ${time.slice(0, 'HH:mm'.length)}`}
      />
      <DetailRow
        icon="location-outline"
        text={formatPlace(entry) ?? t('dex.entry.noPlace')}
        caption={getPositionCaption()}
      />
      {entry.note !== '' && <DetailRow icon="document-text-outline" text={entry.note} />}
    </View>
  );
}
