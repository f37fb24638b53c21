import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import errorTexts from '../../locales/en/errors.json';
import { createClient } from './client';
import { createApi } from './createApi';
import { ERROR_CODES, getErrorKey } from './errors';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { serverUrl: `http://127.0.0.1:${server.address().port}`, getToken: () => 'secret' };
}

async function createApiReplying(status, headers, body) {
  return createApi(
    await startServer((_, response) => response.writeHead(status, headers).end(body)),
  );
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

it("rejects with the server's code, field and Retry-After", async () => {
  const error = { code: 'rate_limited', message: 'too many requests', field: 'phone' };
  const api = await createApiReplying(
    429,
    { ...JSON_HEADERS, 'Retry-After': '30' },
    JSON.stringify({ error }),
  );

  await expect(api.auth.requestOtp({})).rejects.toMatchObject({
    ...error,
    status: 429,
    retryAfterSeconds: 30,
  });
});

it.each([200, 502])('reports a %i with an HTML body as unavailable', async (status) => {
  const api = await createApiReplying(status, { 'Content-Type': 'text/html' }, '<h1>Gateway</h1>');

  await expect(api.sync.pullChanges('')).rejects.toMatchObject({ code: 'unavailable' });
});

it('reads the error body of a failed download', async () => {
  const api = await createApiReplying(
    403,
    JSON_HEADERS,
    '{"error":{"code":"forbidden","message":"owner only"}}',
  );

  await expect(api.exports.exportAccount()).rejects.toMatchObject({ code: 'forbidden' });
});

it('reports a dropped connection as offline', async () => {
  const api = createApi(await startServer((request) => request.destroy()));

  await expect(api.config.getClientConfig()).rejects.toMatchObject({ code: 'offline' });
});

it('reports a request with no reply as a timeout', async () => {
  const sendRequest = createClient(await startServer(() => {}));

  await expect(sendRequest({ url: '/config', timeout: 10 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('uploads only the bytes of a view, with the token and the columns', async () => {
  const api = createApi(
    await startServer(async (request, response) => {
      const { url, headers } = request;
      response.end(JSON.stringify([url, headers.authorization, [...(await buffer(request))]]));
    }),
  );

  const actual = await api.imports.previewImport(Uint8Array.of(1, 2, 3).subarray(1), {
    venueId: 'v1',
    columns: ['date', 'slot'],
  });

  expect(actual).toEqual([
    '/imports/preview?venueId=v1&columns=date,slot',
    'Bearer secret',
    [2, 3],
  ]);
});

it('has a text for every error code', () => {
  expect(Object.keys(errorTexts).sort()).toEqual([...ERROR_CODES].sort());
});

it('explains an unknown failure with the general text', () => {
  expect(getErrorKey(new TypeError('x is undefined'))).toBe('errors.internal');
});
