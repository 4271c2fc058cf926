import type { ServerEvent } from '@data/api/events';
import type { ErrorCode } from '@domain/contracts';

export type RecordedRequest = { route: string; body: unknown; token: string | undefined };

type RouteHandler = (request: RecordedRequest) => unknown;

export type FakeServer = {
  /** Handlers by `METHOD /path`. Each returns a `Response` or a JSON body. Other routes are 404. */
  routes: Record<string, RouteHandler>;
  requests: RecordedRequest[];
  sockets: FakeSocket[];
  emitEvent: (event: ServerEvent) => void;
};

type FakeSocket = {
  sentFrames: string[];
  isClosed: boolean;
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
};

export function buildErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, detail: code }, { status });
}

/** Replaces the global `fetch` and `WebSocket` with an in-memory server. */
export function installFakeServer(routes: FakeServer['routes'] = {}): FakeServer {
  const server: FakeServer = {
    routes,
    requests: [],
    sockets: [],
    emitEvent: event => server.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(event) }),
  };

  async function handleRequest(request: Request): Promise<Response> {
    const recordedRequest = {
      route: `${request.method} ${new URL(request.url).pathname}`,
      body: JSON.parse((await request.text()) || 'null'),
      token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    server.requests.push(recordedRequest);
    const handleRoute = server.routes[recordedRequest.route];
    const result = handleRoute
      ? await handleRoute(recordedRequest)
      : buildErrorResponse(404, 'not_found');
    return result instanceof Response ? result : Response.json(result);
  }

  class RecordingSocket implements FakeSocket {
    sentFrames: string[] = [];
    isClosed = false;

    constructor() {
      server.sockets.push(this);
    }

    send(frame: string): void {
      this.sentFrames.push(frame);
    }

    close(): void {
      this.isClosed = true;
    }
  }

  Object.assign(globalThis, {
    WebSocket: RecordingSocket,
    fetch: (request: Request, { signal }: { signal: AbortSignal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        handleRequest(request).then(resolve, reject);
      }),
  });
  return server;
}
