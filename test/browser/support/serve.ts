/** Builds the production app and serves it on a free port, for scripts that drive a browser themselves. */
export async function serveBuild() {
  const { build, preview } = await import('vite');
  const config = {
    logLevel: 'error',
    build: { outDir: '../.cache/site' },
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { baseURL: server.resolvedUrls.local[0], close: () => server.close() };
}
