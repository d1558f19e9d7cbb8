import { servePreview } from '../../dev/preview/startPreview';
import { createDevClock } from '../../dev/server/devClock';
import { startDevServer } from '../../dev/server/startDevServer';
import { systemClock } from '../../server/src/clock';
import { createScratchDatabase } from '../../server/src/test-utils/scratchDatabase';

/** The real server on a database of its own, with the built preview in front of it. */
export async function startBackend(demoData: boolean, demoUntil: string) {
  const clock = createDevClock(systemClock);
  clock.set(demoUntil);
  const database = await createScratchDatabase();
  try {
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      demoData,
      clock,
      limitFactor: Infinity,
    });
    const preview = await servePreview({
      outDir: String(process.env.PREVIEW_BUILD),
      port: 0,
      apiUrl: server.url,
    });

    async function dev(method: 'GET' | 'PUT' | 'POST', name: string, payload?: object) {
      const response = await fetch(`${server.url}/dev/${name}`, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(payload),
      });
      if (!response.ok) throw new Error(`${method} /dev/${name} failed: ${await response.text()}`);
      return response.json();
    }

    async function stop() {
      await preview.close();
      await server.stop();
      await database.drop();
    }
    return { server, previewUrl: preview.url, dev, stop };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
export type Backend = Awaited<ReturnType<typeof startBackend>>;
