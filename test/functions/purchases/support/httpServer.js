import { once } from 'node:events';
import { createServer } from 'node:http';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/**
 * Starts a loopback server for the current test. `respond(request)` returns `{ status, body }`, where `body`
 * is optional and sent as JSON. Resolves to `{ url, requests }`.
 */
export async function startHttpServer(respond) {
  const requests = [];
  const server = createServer(({ method, url, headers }, response) => {
    const request = { method, url, headers };
    requests.push(request);
    const { status, body } = respond(request);
    response.writeHead(status, body && { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
