import { expect, it } from 'vitest';

import { createOpenApiDocument } from './createOpenApiDocument';

it('matches docs/openapi.json (regenerate it with `npm run docs:openapi`)', async () => {
  const documentJson = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

  await expect(documentJson).toMatchFileSnapshot('../../docs/openapi.json');
});
