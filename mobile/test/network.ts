import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';

import { addCleanup } from './cleanups';
import { SERVER_URL } from './server';

function sendResponse(response, status, contentType, body) {
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

function forwardRequest(request, response, onResponse) {
  const { method, headers, url } = request;
  const upstreamRequest = sendHttpRequest(SERVER_URL + url, { method, headers }, onResponse);
  // An upstream request that outlived its test would keep the Jest worker from exiting.
  response.on('close', () => upstreamRequest.destroy());
  upstreamRequest.on('error', () => request.socket.destroy());
  request.pipe(upstreamRequest);
}

const FAULT_HANDLERS = {
  none: (request, response) =>
    forwardRequest(request, response, (upstream) =>
      upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
    ),
  droppedRequest: (request) => request.socket.destroy(),
  lostResponse: (request, response) =>
    forwardRequest(request, response, (upstream) =>
      upstream.resume().on('end', () => request.socket.destroy()),
    ),
  noResponse: () => undefined,
  serverError: (_request, response) =>
    sendResponse(
      response,
      500,
      'application/json',
      '{"code":"internal_error","message":"Injected"}',
    ),
  rateLimit: (_request, response) =>
    sendResponse(response, 429, 'application/json', '{"code":"rate_limited","message":"Injected"}'),
  captivePortal: (_request, response) => sendResponse(response, 200, 'text/html', '<h1>Hotel</h1>'),
  emptySuccess: (_request, response) => sendResponse(response, 200, 'application/json', ''),
  foreignSuccess: (_request, response) =>
    sendResponse(response, 200, 'application/json', '{"ok":true}'),
  proxyRefusal: (_request, response) =>
    sendResponse(response, 403, 'text/html', '<h1>Blocked</h1>'),
};

/** Starts a loopback proxy between the app and the server that can inject faults. */
export async function startFaultProxy() {
  const listeners = new Set();
  let selectFault = () => 'none';

  const proxy = createServer((request, response) => {
    response.setHeader('Connection', 'close');
    FAULT_HANDLERS[selectFault(request)](request, response);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => proxy.close().closeAllConnections());

  function setConnected(isConnected) {
    selectFault = () => (isConnected ? 'none' : 'droppedRequest');
    listeners.forEach((listener) => listener(isConnected));
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    monitor: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    /** `getFault` maps each request to a key of FAULT_HANDLERS. The monitor reports no change. */
    injectFaults(getFault) {
      selectFault = getFault;
    },
    disconnect: () => setConnected(false),
    /** Also makes the app synchronize at once, as it does at each poll. */
    reconnect: () => setConnected(true),
  };
}
