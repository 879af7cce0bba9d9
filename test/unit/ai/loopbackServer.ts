import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Starts an HTTP server on loopback that records requests and answers from `responses`.
 * A response is `{ status, body }`, 'hang' or 'disconnect'. The last one repeats.
 */
export async function startLoopbackServer(responses) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const scripted = responses[Math.min(requests.length, responses.length - 1)];
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    server.emit('recorded');
    if (scripted === 'disconnect') {
      request.socket.destroy();
    } else if (scripted !== 'hang') {
      response.writeHead(scripted.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(scripted.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    waitForRequest: () => once(server, 'recorded'),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
