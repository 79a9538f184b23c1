import type { FastifyInstance } from 'fastify';
import { routeRequestSchema } from '../../../src/domain/routingApi';
import type { RoutePlanner } from '../routing/routePlanner';

export function registerRouteEndpoint(app: FastifyInstance, routePlanner: RoutePlanner): void {
  app.post('/route', async (request, reply) => {
    const route = await routePlanner.planRoute(routeRequestSchema.parse(request.body).points);
    return route ?? reply.code(204).send();
  });
}
