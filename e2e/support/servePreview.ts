import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from './baseConfig';

/** Exports the preview and serves it on a free port, unless PREVIEW_URL names one that is already running. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return;

  const exportDirectory = path.join(OUTPUT_DIRECTORY, 'preview');
  const exportArguments = ['export', '--platform', 'web', '--output-dir', exportDirectory, 'dev/preview'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: path.dirname(OUTPUT_DIRECTORY),
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = express()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
