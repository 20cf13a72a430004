import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';

const CONTENT_BOTTOM_PADDING = 24;

interface ScrollScreenProps {
  children: ReactNode;
  /** Actions that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The scrolling body of a pushed screen. It keeps a focused input above the keyboard. */
export function ScrollScreen({ children, footer }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = footer !== undefined;
  return (
    <View className="flex-1 bg-page">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CONTENT_BOTTOM_PADDING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: CONTENT_BOTTOM_PADDING + (hasFooter ? 0 : insets.bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}
