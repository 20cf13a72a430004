import { registerApp } from '~/registerApp';

import { createStandInClients } from '../stand-ins/apiClients';
import { StandInTransport } from '../stand-ins/transport';

// Set `standInScenario` and read `standInRequestLog` in the browser console or from a test.
const transport = new StandInTransport(() => globalThis.standInScenario ?? {});
globalThis.standInRequestLog = transport.requestLog;

registerApp(createStandInClients(transport));
