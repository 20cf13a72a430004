import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { ApiClients } from '~/api/apiClients';
import { App } from '~/App';
import { initializeI18n } from '~/i18n';
import { defineBackgroundTask } from '~/platform/backgroundTask';
import { registerWidgetTask } from '~/platform/widgets';
import { setApiClients } from '~/stores/apiClients';
import { syncInBackground } from '~/stores/backgroundSync';
import { openStorage } from '~/stores/startup';
import { loadWidgetState } from '~/stores/widgets';

/**
 * Registers the app and its headless tasks with the given backend clients. The clients are set
 * outside React because those tasks run without mounting a component.
 */
export function registerApp(apiClients: ApiClients): void {
  void SplashScreen.preventAutoHideAsync();
  setApiClients(apiClients);
  initializeI18n();
  defineBackgroundTask(syncInBackground);
  registerWidgetTask(() => openStorage().then(loadWidgetState));
  registerRootComponent(App);
}
