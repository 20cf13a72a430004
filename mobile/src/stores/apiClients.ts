import type { ApiClients } from '~/api/apiClients';

let apiClients: ApiClients | undefined;

export function setApiClients(clients: ApiClients): void {
  apiClients = clients;
}

export function getApiClients(): ApiClients {
  if (apiClients === undefined) {
    throw new Error('getApiClients was called before setApiClients');
  }
  return apiClients;
}
