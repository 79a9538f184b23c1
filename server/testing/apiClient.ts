import http from 'node:http';
import { text } from 'node:stream/consumers';

export interface ApiResponse {
  status: number;
  /** The parsed JSON; undefined for an empty body. */
  body: unknown;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Built on `node:http`, whose overhead per request is a fraction of that of `fetch`. */
export function createApiClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: string): Promise<ApiResponse> {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      const options = { method, headers: { 'content-type': 'application/json', ...headers } };
      http
        .request(baseUrl + path, options, resolve)
        .on('error', reject)
        .end(body);
    });
    const responseText = await text(response);
    return {
      status: response.statusCode ?? 0,
      body: responseText ? JSON.parse(responseText) : undefined,
    };
  }

  return {
    sendRequest,
    getHealth: () => sendRequest('GET', '/health'),
    getSuggestions: (query: string) =>
      sendRequest('GET', `/geocode?q=${encodeURIComponent(query)}`),
    postRoute: (points: unknown) => sendRequest('POST', '/route', JSON.stringify({ points })),
  };
}
