import { rmSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { configure } from '@testing-library/react-native';

import { deleteDatabase } from '~/db/database';
import { initializeI18n } from '~/i18n';
import { deletePhotoFile, listPhotoFileNames } from '~/platform/photoFiles';
import { setApiClients } from '~/stores/apiClients';
import { useNetworkStore } from '~/stores/network';
import { usePreferenceStore } from '~/stores/preferences';
import { useToastStore } from '~/stores/toast';

import { DATABASE_DIRECTORY } from './databaseDirectory';
import { setScenario, transport } from './standIns';
import { createStandInClients } from '../../../dev/stand-ins/apiClients';

// A first render also loads lazily imported modules, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

beforeAll(initializeI18n);

// Each test starts as a fresh install that is online, with the default stand-in responses.
beforeEach(async () => {
  await deleteDatabase();
  await Promise.all((await listPhotoFileNames()).map(deletePhotoFile));
  useNetworkStore.setState(useNetworkStore.getInitialState());
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  setScenario({});
  transport.requestLog.length = 0;
  setApiClients(createStandInClients(transport));
});

afterAll(async () => {
  // Lets the statements that the last test queued finish.
  await setImmediate();
  await deleteDatabase();
  rmSync(DATABASE_DIRECTORY, { recursive: true });
});
