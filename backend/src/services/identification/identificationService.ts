import type { HealthResponse, Readiness } from '@spoorbook/contract';

import type { ServiceContext } from '../context';

export interface IdentificationService {
  getReadiness(): Readiness;
  getLabelProgress(): HealthResponse['labels'];
  close(): Promise<void>;
}

export function startIdentificationService(_context: ServiceContext): IdentificationService {
  return {
    getReadiness: () => 'unavailable',
    getLabelProgress: () => ({ ready: 0, total: 0 }),
    close: () => Promise.resolve(),
  };
}
