import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config';
import { handleError, handleNotFound } from './endpoints/errorResponses';
import { registerGeocodeEndpoint } from './endpoints/geocode';
import { registerHealthEndpoint } from './endpoints/health';
import { registerRouteEndpoint } from './endpoints/route';
import { openServices } from './services';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

export async function createApp(config: Config): Promise<FastifyInstance> {
  const services = await openServices(config);
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ?? false,
    logger: {
      level: config.logLevel,
      // The default serializer logs the URL, which holds the searched address.
      serializers: { req: request => ({ method: request.method, url: request.routeOptions.url }) },
    },
  });

  // A keep-alive connection that is busy at shutdown would delay the exit until it times out.
  let isDraining = false;
  app.addHook('preClose', async () => {
    isDraining = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
  });
  app.addHook('onClose', async () => services.close());

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  await app.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });

  registerHealthEndpoint(app, services.geodataBuiltAt);
  registerGeocodeEndpoint(app, services.geocoder);
  registerRouteEndpoint(app, services.routePlanner);
  return app;
}
