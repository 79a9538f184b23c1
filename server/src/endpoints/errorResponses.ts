import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { formatIssues } from '../errors';
import { RouteQueueFullError } from '../routing/routingEngine';

function sendError(reply: FastifyReply, statusCode: number, message: string) {
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Replaces Fastify's handler, which logs the URL with its query string. */
export function handleNotFound(_request: FastifyRequest, reply: FastifyReply) {
  return sendError(reply, 404, 'Expected GET /geocode, POST /route or GET /health');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ZodError) {
    return sendError(reply, 400, formatIssues(error));
  }
  if (error instanceof RouteQueueFullError) {
    return sendError(reply.header('retry-after', 1), 503, error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendError(reply, error.statusCode, error.message);
  }
  // The message is left out because it can quote a query or a coordinate.
  const stackFrames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  request.log.error({ errorName: error.name, code: error.code, stackFrames }, 'request failed');
  return sendError(reply, 500, 'The request failed on the server');
}
