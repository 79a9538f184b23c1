import type { FastifyInstance } from 'fastify';

/** The server listens only once its data is verified, so any answer means that it is ready. */
export function registerHealthEndpoint(app: FastifyInstance, geodataBuiltAt: string): void {
  app.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async () => ({
    status: 'ready',
    geodataBuiltAt,
  }));
}
