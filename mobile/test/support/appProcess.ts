import { File } from 'expo-file-system';

import type { ApiClients } from '~/api/apiClients';
import type { SqliteConnection } from '~/platform/sqliteTypes';

/** Every process shares these modules, as it shares the device. */
const DEVICE_MODULES = ['appState', 'imageFiles', 'location', 'network', 'photoFiles'].map(
  (name) => `~/platform/${name}`,
);
/** These hold no app state, and are slow to load again. */
const LIBRARY_MODULES = [
  '@spoorbook/contract',
  'date-fns',
  'exifreader',
  'i18next',
  'zod',
  'zustand',
];
const STORE_MODULES = ['apiClients', 'identifyServices', 'jobs', 'network', 'tray'];

/** Returns the file unchanged, and without sharp's threads, so that a seed repeats a run exactly. */
const IDENTITY_CODEC = {
  decodeImage: async ({ uri }: { uri: string }) => ({
    width: 320,
    height: 240,
    encodeJpeg: () => new File(uri).bytes(),
    release: () => undefined,
  }),
};

interface LaunchOptions {
  connection: SqliteConnection;
  identify: Pick<ApiClients['identify'], 'identifyPhotos'>;
  isOnline: boolean;
  /** Called before each SQL statement. If it returns true, the process dies at that point. */
  shouldKill: () => boolean;
}

/** Starts the stores with fresh module state on an existing database and file system. */
export function launchAppProcess({ connection, identify, isOnline, shouldKill }: LaunchOptions) {
  let isKilled = false;

  function guardStatement(runStatement: (...parameters: never[]) => Promise<unknown>) {
    return (...parameters: never[]) => {
      if (!isKilled && shouldKill()) {
        isKilled = true;
        stop();
        // SQLite discards the open transaction of a dead process, if there is one.
        connection.execute('ROLLBACK').catch(() => undefined);
      }
      return isKilled ? new Promise(() => undefined) : runStatement(...parameters);
    };
  }

  for (const moduleName of [...DEVICE_MODULES, ...LIBRARY_MODULES]) {
    const sharedModule = jest.requireActual(moduleName);
    jest.doMock(moduleName, () => sharedModule);
  }
  jest.doMock('~/platform/imageCodec', () => IDENTITY_CODEC);
  jest.doMock('~/platform/sqlite', () => ({
    openSqliteConnection: async () => ({
      query: guardStatement(connection.query),
      execute: guardStatement(connection.execute),
    }),
  }));

  const modules: object[] = [];
  jest.isolateModules(() => {
    modules.push(...STORE_MODULES.map((name) => jest.requireActual(`~/stores/${name}`)));
  });
  const stores = Object.assign({}, ...modules);
  stores.setApiClients({ identify });
  stores.useNetworkStore.setState({ isOnline });
  const stop: () => void = stores.startIdentifyServices();
  return { stores, stop, isKilled: () => isKilled };
}
