import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './ui/Icon';
import { usePalette } from './ui/usePalette';

export function AddPhotoTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={t('identify.tray.add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="h-[88px] w-[88px] items-center justify-center rounded-md border border-dashed border-caption active:bg-inset"
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <Icon name="add" size={28} />
      )}
    </Pressable>
  );
}
