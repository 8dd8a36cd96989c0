import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the production app and serves it on a free port, for scripts that drive a browser themselves. */
export async function serveBuild() {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'furrow-site-'));
  const config = { logLevel: 'error', build: { outDir } } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return {
    baseURL: server.resolvedUrls.local[0],
    close: () =>
      server.close().finally(() => rmSync(outDir, { recursive: true })),
  };
}
