import type { FastifyInstance } from 'fastify';
import { geocodeRequestSchema } from '../../../src/domain/routingApi';
import type { Geocoder } from '../geocoding/geocoder';

export function registerGeocodeEndpoint(app: FastifyInstance, geocoder: Geocoder): void {
  app.get('/geocode', async request =>
    geocoder.searchPlaces(geocodeRequestSchema.parse(request.query).q),
  );
}
