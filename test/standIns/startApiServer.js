import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

const NOT_FOUND_REPLY = {status: 404, body: {code: 'not_found', message: 'This isn’t available.'}};

/**
 * Starts a loopback HTTP server whose replies a test sets for each route, such as 'GET /posts'.
 * It implements none of the real server's rules.
 */
export async function startApiServer() {
  const handlersByRoute = new Map();
  const requests = [];

  const httpServer = createServer(async (incomingMessage, response) => {
    const url = new URL(incomingMessage.url, 'http://127.0.0.1');
    const bodyText = await text(incomingMessage).catch(() => '');
    const isJson = bodyText && incomingMessage.headers['content-type'] === 'application/json';
    const request = {
      route: `${incomingMessage.method} ${url.pathname}`,
      params: Object.fromEntries(url.searchParams),
      headers: incomingMessage.headers,
      body: isJson ? JSON.parse(bodyText) : bodyText,
    };
    requests.push(request);

    const {status = 200, body} =
      (await handlersByRoute.get(request.route)?.(request)) ?? NOT_FOUND_REPLY;
    response.writeHead(status, {'Content-Type': 'application/json', Connection: 'close'});
    response.end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    httpServer,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    /** `handler(request)` returns `{status, body}` or a promise of it. */
    setHandler: (route, handler) => handlersByRoute.set(route, handler),
    setResponse: (route, body) => handlersByRoute.set(route, () => ({body})),
    setError: (route, status, error) =>
      handlersByRoute.set(route, () => ({
        status,
        body: {code: 'refused', message: 'Refused.', ...error},
      })),
    setUnresponsive: route => handlersByRoute.set(route, () => new Promise(() => {})),
    getRequests: route => requests.filter(request => request.route === route),
    stopServer() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
