import type { Readiness } from '@spoorbook/contract';

import type { ServiceContext } from '../context';

export interface AskService {
  getReadiness(): Readiness;
  close(): Promise<void>;
}

export function startAskService(_context: ServiceContext): AskService {
  return { getReadiness: () => 'unavailable', close: () => Promise.resolve() };
}
