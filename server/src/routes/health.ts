import type { Api } from '../http/mount';

export function healthRoutes({ app, context }: Api): void {
  app.get(
    '/health',
    { schema: { summary: '200 while the database answers, else 503' } },
    async () => {
      await context.store.ping();
      return { status: 'ok' };
    },
  );
}
