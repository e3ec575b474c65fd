import { defineConfig } from 'orval';

export default defineConfig({
  sunslate: {
    input: 'server/api/openapi.yaml',
    output: {
      target: 'src/api/generated.ts',
      client: 'axios-functions',
      override: { mutator: { path: 'src/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
