import http from 'http';
import { startNodeRequest } from '../../dev/node/nodeHttpTransport';
import { createHttpClient } from '../../src/platform/createHttpClient';

let server;

async function requestFromServer(handleRequest, options) {
  server = http.createServer(handleRequest);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return createHttpClient(startNodeRequest).request({
    url: `http://127.0.0.1:${server.address().port}/`,
    timeoutMs: 30000,
    maxResponseBytes: 100,
    ...options,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends a non-ASCII body with its length in bytes', async () => {
  const { body } = await requestFromServer(
    (request, response) => response.end(request.headers['content-length']),
    { method: 'POST', body: 'Björk' },
  );
  expect(body.toString()).toBe('6');
});

test('follows a redirect within the host', async () => {
  const { body } = await requestFromServer((request, response) => {
    if (request.url === '/') {
      response.writeHead(302, { location: '/moved' });
    }
    response.end(request.url);
  });
  expect(body.toString()).toBe('/moved');
});

test('rejects a redirect to another host', async () => {
  const result = requestFromServer((request, response) =>
    response.writeHead(302, { location: 'http://127.0.0.2/' }).end(),
  );
  await expect(result).rejects.toMatchObject({ code: 'redirected' });
});

test('rejects an unfinished body above maxResponseBytes', async () => {
  const result = requestFromServer((request, response) =>
    response.write('x'.repeat(101)),
  );
  await expect(result).rejects.toMatchObject({ code: 'responseTooLarge' });
});

test('reports a connection that closes mid-body as unreachable', async () => {
  const result = requestFromServer((request, response) =>
    response.write('x', () => response.destroy()),
  );
  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});
