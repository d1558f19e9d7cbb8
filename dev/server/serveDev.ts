import { stopOnSignal } from '../../server/src/program';
import { startPreview } from '../preview/startPreview';
import { startDevServer } from './startDevServer';

const API_PORT = 4000;
const PREVIEW_PORT = 5173;

/** Serves the API with demo data, and the preview, until Ctrl-C. */
export async function serveDev(databaseUrl?: string): Promise<void> {
  const server = await startDevServer({ databaseUrl, port: API_PORT, demoData: true });
  const preview = await startPreview({ port: PREVIEW_PORT, apiUrl: server.url });
  stopOnSignal(async () => {
    await preview.close();
    await server.stop();
  });
  console.log(`Topoff is ready.\n\n  App  ${preview.url}\n  API  ${server.url}/openapi.json\n`);
}
