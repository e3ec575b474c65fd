// Builds the iOS and Android release bundles and the production server, and fails when one of
// them contains code from a dev directory.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = path.resolve('build/release');

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the bundle's source files, relative to the repository. */
function buildBundle(platform: 'ios' | 'android'): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Hermes builds compile the unminified bundle.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.map(source => path.relative('.', source));
}

/** Returns the binary's packages, with ours relative to the Go module. */
function buildServer(): string[] {
  const binaryPath = path.join(outputDirectory, 'server');
  runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/server']);
  const packages = runCommand('go', ['-C', 'server', 'list', '-deps', './cmd/server']);
  return packages.trim().replaceAll('sunslate.app/server/', '').split('\n');
}

function assertNoDevSources(artifactName: string, sources: string[]): void {
  const devSources = sources.filter(source => /^dev(\/|$)/.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${artifactName} contains dev code: ${devSources.join(', ')}`);
  }
  console.log(`${artifactName}: ${sources.length} sources, none from a dev directory`);
}

mkdirSync(outputDirectory, { recursive: true });
assertNoDevSources('iOS bundle', buildBundle('ios'));
assertNoDevSources('Android bundle', buildBundle('android'));
assertNoDevSources('server binary', buildServer());
