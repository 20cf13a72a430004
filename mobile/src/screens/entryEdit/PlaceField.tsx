import { normalizeSearchText } from '@spoorbook/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { Pill } from '~/components/ui/Pill';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { EntryValues } from '~/lib/entryForm';
import { formatPosition } from '~/lib/position';
import { loadPlaceNamesInCell } from '~/stores/dex';
import { readDevicePosition } from '~/stores/location';
import { usePreferenceStore } from '~/stores/preferences';
import { showToast } from '~/stores/toast';

const MAX_SUGGESTION_COUNT = 4;

interface PlaceFieldProps extends Pick<EntryValues, 'placeName' | 'position'> {
  errorMessage: string | undefined;
  onChange: (changes: Partial<EntryValues>) => void;
}

export function PlaceField({ placeName, position, errorMessage, onChange }: PlaceFieldProps) {
  const { t } = useTranslation();
  const isLocationEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  const { data: usedNames = [] } = useAsyncData(
    useCallback(() => loadPlaceNamesInCell(position), [position]),
  );
  const typedText = normalizeSearchText(placeName);
  const suggestions = usedNames
    .filter((name) => name !== placeName && normalizeSearchText(name).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  const locating = useAsyncAction(async () => {
    const devicePosition = await readDevicePosition();
    if (devicePosition === null) {
      showToast({ tone: 'error', message: t('dex.form.positionUnavailable') });
    } else {
      onChange({ position: devicePosition });
    }
  });

  return (
    <View>
      <TextField
        autoCapitalize="words"
        label={t('dex.form.place')}
        placeholder={t('dex.form.placePlaceholder')}
        errorMessage={errorMessage}
        value={placeName}
        onChangeText={(text) => onChange({ placeName: text })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((name) => (
          <Pill
            key={name}
            icon="time-outline"
            label={name}
            onPress={() => onChange({ placeName: name })}
          />
        ))}
      </View>
      {position !== null && (
        <View className="flex-row items-center gap-2">
          <Icon name="location-outline" size={16} />
          <Text variant="caption" className="flex-1">
            {t('dex.form.position', { position: formatPosition(position) })}
          </Text>
          <IconButton
            variant="plain"
            color="caption"
            icon="close-circle"
            label={t('dex.form.removePosition')}
            onPress={() => onChange({ position: null })}
          />
        </View>
      )}
      {position === null && isLocationEnabled && (
        <Button
          variant="plain"
          className="self-start px-0"
          icon="locate-outline"
          label={t('dex.form.addPosition')}
          isBusy={locating.isRunning}
          onPress={locating.run}
        />
      )}
    </View>
  );
}
