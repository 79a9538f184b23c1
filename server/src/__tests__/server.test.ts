import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../testing/apiClient';
import { startServerProcess } from '../../testing/serverProcess';
import { createPoints, createWorkspace, TOWNS } from '../../testing/testNetwork';
import { readConfig } from '../config';

const points = createPoints(TOWNS.saoPaulo, TOWNS.rioDeJaneiro);

let workspace;

beforeAll(async () => {
  workspace = await createWorkspace();
  await workspace.buildGeodata();
});

afterAll(() => workspace.dispose());

async function getStatusAs(server, forwardedAddress) {
  const client = createApiClient(server.url, { 'x-forwarded-for': forwardedAddress });
  return (await client.getSuggestions('santos')).status;
}

describe('settings', () => {
  it('defaults to loopback, port 8787 and 600 requests a minute', () => {
    expect(readConfig({ PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      rateLimitPerMinute: 600,
    });
  });

  it('names an invalid variable', () => {
    expect(() => readConfig({ RATE_LIMIT_PER_MINUTE: 'many' })).toThrow('RATE_LIMIT_PER_MINUTE');
  });
});

describe('rate limit', () => {
  it('gives 429 past the limit, across endpoints', async () => {
    const server = await workspace.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    expect((await server.getSuggestions('santos')).status).toBe(200);
    expect((await server.postRoute(points)).status).toBe(429);
  });

  it('exempts /health', async () => {
    const server = await workspace.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.getSuggestions('santos');
    expect(await server.getHealth()).toMatchObject({ status: 200, body: { status: 'ready' } });
  });

  it('ignores X-Forwarded-For by default', async () => {
    const server = await workspace.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await getStatusAs(server, '203.0.113.1');
    expect(await getStatusAs(server, '203.0.113.2')).toBe(429);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const server = await workspace.startServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: '127.0.0.1',
    });
    await getStatusAs(server, '203.0.113.1');
    expect(await getStatusAs(server, '203.0.113.2')).toBe(200);
    expect(await getStatusAs(server, '203.0.113.1')).toBe(429);
  });
});

describe('routing queue', () => {
  it('gives 503 while it is full, and recovers', async () => {
    const server = await workspace.startServer({ ROUTE_QUEUE_LIMIT: '1' });
    // Open the connections first, so that the routes arrive in one turn of the event loop.
    await Promise.all(Array.from({ length: 30 }, server.getHealth));
    const responses = await Promise.all(Array.from({ length: 30 }, () => server.postRoute(points)));

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 503]));
    expect((await server.postRoute(points)).status).toBe(200);
  });
});

describe('process', () => {
  it('refuses to start without data, and names the build command', async () => {
    await expect(
      startServerProcess({ GEODATA_DIRECTORY: workspace.sourceDirectory }),
    ).rejects.toThrow(/Exit code 1.*npm run geodata:build/s);
  });

  it('logs no searched address and no coordinate', async () => {
    const server = await startServerProcess({ GEODATA_DIRECTORY: workspace.outputDirectory });
    const client = createApiClient(server.url);
    await client.getSuggestions('paulista');
    await client.sendRequest('GET', '/unknown?q=paulista');
    await client.sendRequest('GET', '/%zz?q=paulista');
    await client.postRoute(points);
    await client.postRoute(createPoints(TOWNS.saoPaulo, TOWNS.cunha));
    await client.sendRequest('POST', '/route', '{"lat": -23.5329');
    const { output } = await server.stop();

    expect(output).toContain('"url":"/geocode"');
    expect(output).not.toMatch(/paulista|-23\.\d|-46\.\d/i);
  });

  it('finishes a request in flight after SIGTERM, then exits', async () => {
    const server = await startServerProcess({ GEODATA_DIRECTORY: workspace.outputDirectory });
    const request = http.request(`${server.url}/route`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    const stopPromise = server.stop();
    const client = createApiClient(server.url);
    while ((await client.getHealth().catch(() => undefined))?.status === 200) {
      await sleep(10);
    }
    const [response] = await once(request.end(JSON.stringify({ points })), 'response');
    response.resume();

    expect(response.statusCode).toBe(200);
    expect((await stopPromise).exitCode).toBe(0);
  });
});
