import {
  createServer,
  type IncomingHttpHeaders,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { HttpServiceConfig } from '../../src/adapters/http/requestJson';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (
  response: ServerResponse,
  request: RecordedRequest,
) => void;

const startedServers: Server[] = [];
afterEach(() =>
  startedServers.splice(0).forEach(server => {
    server.close();
    server.closeAllConnections();
  }),
);

/** Starts an HTTP server on 127.0.0.1 that stops after the test. */
export async function startLoopbackServer(respond: Responder) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method ?? '',
      url: new URL(message.url ?? '', 'http://127.0.0.1'),
      headers: message.headers,
      body: await text(message).catch(() => ''),
    };
    requests.push(request);
    respond(response, request);
  });
  startedServers.push(server);
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  const config = {
    baseUrl: `http://127.0.0.1:${port}`,
    userAgent: 'SunnyRouteFinder/test',
  } satisfies HttpServiceConfig;
  return { config, requests };
}

export function respondWithJson(body: unknown, status = 200): Responder {
  return response =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
}

export function respondWithHtml(status: number): Responder {
  return response =>
    response
      .writeHead(status, { 'Content-Type': 'text/html' })
      .end(`<html><body>Error ${status}</body></html>`);
}

/** Sends the first half of the JSON of `body` as a complete response. */
export function respondWithTruncatedJson(body: unknown): Responder {
  const json = JSON.stringify(body);
  return response => response.end(json.slice(0, json.length / 2));
}

export const neverRespond: Responder = () => {};
