import type { PreviewServer, ProxyOptions, ViteDevServer } from 'vite';
import { viteConfig } from './viteConfig';

interface Address {
  /** 0 takes any free port. */
  port: number;
  apiUrl: string;
}

export interface Preview {
  url: string;
  close(): Promise<void>;
}

function listenOn({ port, apiUrl }: Address) {
  const toApi: ProxyOptions = {
    target: apiUrl,
    // Otherwise a stream that the server drops would stay open in the browser.
    configure: proxy =>
      proxy.on('proxyRes', (reply, _request, response) =>
        reply.on('error', () => response.destroy()),
      ),
  };
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(v1/|dev/|(health|privacy|delete-account)$)': toApi },
  };
}

function running(server: PreviewServer | ViteDevServer): Preview {
  const [address] = server.resolvedUrls?.local ?? [];
  if (!address) throw new Error('The preview is not listening.');
  return { url: new URL(address).origin, close: () => server.close() };
}

/** Serves the preview from source, reloading as files change. */
export async function startPreview(address: Address): Promise<Preview> {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...(await viteConfig('development')),
    server: listenOn(address),
  });
  return running(await server.listen());
}

interface BuildOptions {
  outDir: string;
  /** The page counts the lines that it runs. */
  coverage?: boolean;
  /** The folder of another page to build in the same way. */
  root?: string;
}

/** Makes a production build. */
export async function buildPreview({ outDir, coverage, root }: BuildOptions) {
  const { build, mergeConfig } = await import('vite');
  const config = await viteConfig('production', coverage);
  await build(mergeConfig(config, { root, build: { outDir, emptyOutDir: true } }));
}

/** Serves what `buildPreview` made. */
export async function servePreview({
  outDir,
  ...address
}: Address & { outDir: string }): Promise<Preview> {
  const { preview } = await import('vite');
  return running(
    await preview({
      configFile: false,
      logLevel: 'warn',
      build: { outDir },
      preview: listenOn(address),
    }),
  );
}
