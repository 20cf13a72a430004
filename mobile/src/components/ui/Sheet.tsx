import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '~/hooks/useCloseOnBlur';

import { IconButton } from './IconButton';
import { Text } from './Text';

const TOP_GAP = 12;

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Set for content with a text input or a virtualized list. */
  isFullHeight?: boolean;
  /** Content that can overflow must supply its own ScrollView or list. */
  children: ReactNode;
}

/** iOS shows one modal for each parent: render a second Sheet inside the first, not beside it. */
export function Sheet({ title, isVisible, onClose, isFullHeight = false, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useCloseOnBlur(isVisible, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-black/40"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_GAP }}
      >
        <Animated.View
          entering={SlideInDown}
          style={{ flexGrow: isFullHeight ? 1 : 0, flexShrink: 1 }}
        >
          <View
            className="w-full max-w-xl shrink grow self-center overflow-hidden rounded-t-2xl bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center border-b border-inset py-2 pl-4 pr-3">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
