import { registerRootComponent } from 'expo';

import type { ApiClients } from '~/api/apiClients';
import { App } from '~/App';
import { initializeI18n } from '~/i18n';
import { setApiClients } from '~/stores/apiClients';

/**
 * Registers the app with the given backend clients. The clients are set outside React because
 * background tasks run without mounting a component.
 */
export function registerApp(apiClients: ApiClients): void {
  setApiClients(apiClients);
  initializeI18n();
  registerRootComponent(App);
}
