import type { ZodType } from 'zod';
import { geocodeResponseSchema, MAX_QUERY_LENGTH, routeResponseSchema } from '../domain/routingApi';
import type { RoutingResult, RoutingService } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

const HTTP_NO_CONTENT = 204;

type ResponseResult = RoutingResult<{ statusCode: number; body: string }>;

/**
 * Fetches `url` and reads the body within `REQUEST_TIMEOUT_MS`. An abort of `signal` is reported as
 * a `network` failure. React Native's AbortSignal has no `timeout`, `any` or `reason`.
 */
async function sendRequest(
  url: string,
  options: RequestInit,
  signal: AbortSignal | undefined,
): Promise<ResponseResult> {
  if (signal?.aborted) {
    return { status: 'failed', failure: 'network' };
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { status: 'ok', value: { statusCode: response.status, body: await response.text() } };
  } catch {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    return { status: 'failed', failure: hasTimedOut ? 'timeout' : 'network' };
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function parseResponse<Value>(
  response: ResponseResult,
  schema: ZodType<Value>,
): RoutingResult<Value> {
  if (response.status === 'failed') {
    return response;
  }
  if (response.value.statusCode >= 400) {
    return { status: 'failed', failure: 'server' };
  }
  try {
    return { status: 'ok', value: schema.parse(JSON.parse(response.value.body)) };
  } catch {
    return { status: 'failed', failure: 'invalidResponse' };
  }
}

/** encodeURIComponent throws on a lone surrogate, such as half of a deleted emoji. */
function encodeQuery(query: string): string {
  return encodeURIComponent(query.replace(/[\uD800-\uDFFF]/g, ''));
}

/**
 * The routing backend's client. Its methods never reject.
 * `baseUrl` is absolute or, in a browser, relative to the page.
 */
export function createHttpRoutingService(baseUrl: string): RoutingService {
  const urlPrefix = baseUrl.replace(/\/+$/, '');
  return {
    async searchPlaces(query, signal) {
      const url = `${urlPrefix}/geocode?q=${encodeQuery(query.slice(0, MAX_QUERY_LENGTH))}`;
      return parseResponse(await sendRequest(url, {}, signal), geocodeResponseSchema);
    },

    async calculateRoute(points, signal) {
      const options = {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        // Callers' points may also have labels, which must not leave the phone.
        body: JSON.stringify({ points: points.map(({ kind, lat, lon }) => ({ kind, lat, lon })) }),
      };
      const response = await sendRequest(`${urlPrefix}/route`, options, signal);
      if (response.status === 'ok' && response.value.statusCode === HTTP_NO_CONTENT) {
        return { status: 'failed', failure: 'noRoute' };
      }
      return parseResponse(response, routeResponseSchema);
    },
  };
}
