import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import serveStatic from 'serve-static';
import { createPageServer } from './pageServer';

const outputDirectory = path.join(__dirname, '../../build/preview');

export interface StaticPreview {
  url: string;
  stop(): void;
}

/** Bundles one browser entry point and serves the preview on a free loopback port. */
export async function startStaticPreview(entryName: 'app' | 'stories'): Promise<StaticPreview> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  await mkdir(outputDirectory, { recursive: true });
  await runBuild(
    { ...config, reporter: { update() {} } },
    {
      entry: `dev/browser/${entryName}.tsx`,
      bundleOut: path.join(outputDirectory, `${entryName}.bundle`),
      platform: 'web',
      // Development mode keeps React's warnings, which fail the tests. Timings need production.
      dev: process.env.NODE_ENV !== 'production',
      minify: false,
    },
  );

  const server = createPageServer()
    .use('/dev/browser', serveStatic(outputDirectory))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
