import { startStaticPreview } from '../../dev/browser/staticPreview';
import { buildDevServer, startDevServer } from './devServer';

/** Starts the preview and the server that all tests share. Workers inherit their addresses. */
export default async function startSharedServers() {
  buildDevServer();
  const preview = await startStaticPreview('app');
  const server = await startDevServer('shared');
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = server.url;

  return async () => {
    preview.stop();
    await server.stop();
  };
}
