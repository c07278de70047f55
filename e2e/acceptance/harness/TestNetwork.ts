import { once } from 'node:events';
import http from 'node:http';

const FAILURE_HANDLERS = {
  airplaneMode: (response) => response.destroy(),
  unresponsive: () => undefined,
  serviceUnavailable: (response) => response.writeHead(503).end('Service Unavailable'),
  captivePortal: (response) => response.writeHead(200).end('<h1>Log in to use this Wi-Fi</h1>'),
  unauthorizedPortal: (response) =>
    response.writeHead(401).end('<h1>Log in to use this Wi-Fi</h1>'),
};

/** An HTTP proxy between a test phone and the server, which records requests and injects failures. */
export class TestNetwork {
  url = '';
  /** Every request of the phone, as `POST /purchases`. */
  requests = [];

  private mode = 'online';
  private listeners = new Set();
  private droppedRequests = new Set();
  private stalledRequests = new Set();
  private heldResponses = new Map();
  private firstFailingRequestLine;
  private lastRequestLine;
  private proxy = http.createServer((request, response) => this.handleRequest(request, response));

  constructor(private server) {}

  /** The phone's `network` service. */
  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.mode !== 'airplaneMode');
    return () => this.listeners.delete(listener);
  }

  setMode(mode: 'online' | keyof typeof FAILURE_HANDLERS) {
    this.mode = mode;
    this.firstFailingRequestLine = undefined;
    this.listeners.forEach((listener) => listener(mode !== 'airplaneMode'));
  }

  /** The server handles the next `requestLine`, but its response never reaches the phone. */
  dropNextResponse(requestLine) {
    this.droppedRequests.add(requestLine);
  }

  /** The server handles the next `requestLine`, and the phone waits until it times out. */
  stallNextResponse(requestLine) {
    this.stalledRequests.add(requestLine);
  }

  /** Delays the responses to `requestLine` until the returned function is called. */
  holdResponses(requestLine) {
    let releaseResponses;
    this.heldResponses.set(requestLine, new Promise((resolve) => (releaseResponses = resolve)));
    return releaseResponses;
  }

  /** The next `requestLine` never reaches the server, and neither does any later request. */
  disconnectBefore(requestLine) {
    this.firstFailingRequestLine = requestLine;
  }

  /** The next `requestLine` gets its response, and every later request fails. */
  disconnectAfter(requestLine) {
    this.lastRequestLine = requestLine;
  }

  countRequests(requestLine) {
    return this.requests.filter((line) => line === requestLine).length;
  }

  async start() {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.proxy.address().port}`;
  }

  async stop() {
    this.proxy.close().closeAllConnections();
    await once(this.proxy, 'close');
  }

  private handleRequest(request, response) {
    const { method, url, headers } = request;
    const requestLine = `${method} ${url.split('?')[0]}`;
    this.requests.push(requestLine);
    // A reused connection could time out while the test process is busy.
    response.shouldKeepAlive = false;
    if (requestLine === this.firstFailingRequestLine) this.mode = 'airplaneMode';
    if (this.mode !== 'online') return FAILURE_HANDLERS[this.mode](response);

    const options = { method, headers: { ...headers, connection: 'close' } };
    const serverRequest = http.request(this.server.url + url, options, async (serverResponse) => {
      await this.heldResponses.get(requestLine);
      if (this.stalledRequests.delete(requestLine)) return serverResponse.resume();
      const isDropped = this.droppedRequests.delete(requestLine) || this.mode === 'airplaneMode';
      if (requestLine === this.lastRequestLine) this.mode = 'airplaneMode';
      if (isDropped) {
        serverResponse.resume();
        return response.destroy();
      }
      // A test may have moved the clock while this response was in flight.
      const responseHeaders = { ...serverResponse.headers };
      responseHeaders['x-server-time'] &&= String(this.server.timeMs);
      serverResponse.pipe(response.writeHead(serverResponse.statusCode, responseHeaders));
    });
    request.pipe(serverRequest.on('error', () => response.destroy()));
  }
}
