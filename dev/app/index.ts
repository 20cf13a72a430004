import { registerApp } from '~/registerApp';

import { seedEntries } from './seedEntries';
import { createStandInClients } from '../stand-ins/apiClients';
import { StandInTransport } from '../stand-ins/transport';

// In the browser console or from a test: set `standInScenario`, read `standInRequestLog`, and call
// `seedEntries` to fill the Dex.
const transport = new StandInTransport(() => globalThis.standInScenario ?? {});
globalThis.standInRequestLog = transport.requestLog;
globalThis.seedEntries = seedEntries;

registerApp(createStandInClients(transport));
