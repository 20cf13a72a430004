import { createApiClients } from '~/api/apiClients';
import { registerApp } from '~/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the backend address when the app is bundled');
}

registerApp(createApiClients(apiUrl));
