import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogLayer } from '~/components/DialogLayer';
import { ToastLayer } from '~/components/ToastLayer';
import { useAsyncData } from '~/hooks/useAsyncData';
import { RootNavigator } from '~/navigation/RootNavigator';
import { applyThemePreference } from '~/platform/colorScheme';
import { StartupScreen } from '~/screens/startup/StartupScreen';
import { usePreferenceStore } from '~/stores/preferences';
import { openStorage, startForegroundServices } from '~/stores/startup';

export function App() {
  const startup = useAsyncData(openStorage);
  const isStorageOpen = startup.status === 'success';
  const theme = usePreferenceStore((preferences) => preferences.theme);

  useEffect(() => applyThemePreference(theme), [theme]);
  useEffect(() => (isStorageOpen ? startForegroundServices() : undefined), [isStorageOpen]);
  useEffect(() => {
    if (startup.status !== 'loading') {
      SplashScreen.hide();
    }
  }, [startup.status]);

  return (
    <GestureHandlerRootView>
      <View className="flex-1 items-center bg-inset">
        <View className="w-full max-w-xl flex-1 bg-page">
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              {isStorageOpen ? <RootNavigator /> : <StartupScreen startup={startup} />}
              <ToastLayer />
              <DialogLayer />
            </KeyboardProvider>
          </SafeAreaProvider>
        </View>
      </View>
    </GestureHandlerRootView>
  );
}
