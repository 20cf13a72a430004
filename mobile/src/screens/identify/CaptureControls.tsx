import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useJobCounts } from '~/hooks/useJobCounts';
import { useRootNavigation } from '~/navigation/routes';

interface SideButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function SideButton({ icon, label, onPress, isDisabled = false }: SideButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twJoin(
        'min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={26} color="white" />
      <Text variant="caption" className="text-center font-medium text-white">
        {label}
      </Text>
    </Pressable>
  );
}

interface CaptureControlsProps {
  canCapture: boolean;
  canChoose: boolean;
  onCapture: () => void;
  onChoose: () => void;
}

export function CaptureControls({
  canCapture,
  canChoose,
  onCapture,
  onChoose,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const waitingCount = useJobCounts()?.waiting ?? 0;
  return (
    <View className="flex-row items-center bg-black/60 px-2 py-2.5">
      <SideButton
        icon="images-outline"
        label={t('identify.camera.library')}
        isDisabled={!canChoose}
        onPress={onChoose}
      />
      <Pressable
        role="button"
        aria-label={t('identify.camera.shutter')}
        disabled={!canCapture}
        onPress={() => onCapture()}
        className={twJoin(
          'h-[68px] w-[68px] rounded-full border-[3px] border-white p-[3px] active:opacity-60',
          !canCapture && 'opacity-40',
        )}
      >
        <View className="flex-1 rounded-full bg-white" />
      </Pressable>
      <SideButton
        icon="time-outline"
        label={t('identify.queue.count', { count: waitingCount })}
        onPress={() => navigation.navigate('Queue')}
      />
    </View>
  );
}
