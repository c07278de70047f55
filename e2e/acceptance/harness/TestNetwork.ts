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
    if (this.mode !== 'online') return FAILURE_HANDLERS[this.mode](response);

    const options = { method, headers: { ...headers, connection: 'close' } };
    const serverRequest = http.request(this.server.url + url, options, (serverResponse) => {
      if (this.stalledRequests.delete(requestLine)) return serverResponse.resume();
      if (this.droppedRequests.delete(requestLine) || this.mode === 'airplaneMode') {
        serverResponse.resume();
        return response.destroy();
      }
      if (requestLine === this.lastRequestLine) this.mode = 'airplaneMode';
      // A test may have moved the clock while this response was in flight.
      const responseHeaders = { ...serverResponse.headers };
      responseHeaders['x-server-time'] &&= String(this.server.timeMs);
      serverResponse.pipe(response.writeHead(serverResponse.statusCode, responseHeaders));
    });
    request.pipe(serverRequest.on('error', () => response.destroy()));
  }
}
