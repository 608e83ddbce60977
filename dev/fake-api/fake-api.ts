import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import type { StreamEvent } from '@/services/event-stream';
import type { User } from '@/types/api.types';
import type { ApiPath, ApiRequestBody, ApiResponse, HttpMethod } from '@/types/request.types';
import { FakeProblem, FakeState, findRecord } from './fake-state';

export interface FakeRequest<TBody = unknown> {
  method: HttpMethod;
  /** The OpenAPI path template. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Request['headers'];
  body: TBody;
  /** Throws a 401 problem unless the request has a valid access token. */
  getUser(): User;
}

/** `no_response` closes the connection before the handler runs; `lost_response`, after it. */
export type Failure = FakeProblem | 'no_response' | 'lost_response';

type Handler = (request: FakeRequest<never>) => unknown;
/** Runs before the handler of one request. */
type Interceptor = () => Failure | undefined | Promise<Failure | undefined>;

function sendProblem(
  response: Response,
  { status, code, message, retryAfterSeconds }: FakeProblem,
) {
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  const problem = { type: 'about:blank', title: code, status, code, detail: message };
  response.status(status).type('application/problem+json').json(problem);
}

/** An in-memory HTTP server on a loopback port. `startFakeApi` adds the default routes. */
export class FakeApi {
  readonly state = new FakeState();
  readonly requests: FakeRequest[] = [];
  baseUrl = '';
  /** While false, every connection is closed without a response. */
  isReachable = true;

  private readonly app = express().use(express.json(), express.text({ type: 'multipart/*' }));
  private readonly handlers = new Map<string, Handler>();
  private readonly interceptors = new Map<string, Interceptor[]>();
  private readonly streamPaths = new Map<Response, string>();
  private server: Server | undefined;

  async listen(): Promise<void> {
    this.server = this.app.listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    this.baseUrl = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.server?.closeAllConnections();
    await new Promise((resolve) => this.server?.close(resolve));
  }

  /** Adds or replaces the handler of an operation. Its result is the response body. */
  handle<TMethod extends HttpMethod, TPath extends ApiPath<TMethod>>(
    method: TMethod,
    path: TPath,
    handler: (
      request: FakeRequest<ApiRequestBody<TMethod, TPath>>,
    ) => ApiResponse<TMethod, TPath> | Promise<ApiResponse<TMethod, TPath>>,
  ): void {
    this.addRoute(method, path, handler);
  }

  /** Adds a Server-Sent Events route, to which `emitEvent` writes. */
  handleStream(path: ApiPath<'get'>): void {
    this.addRoute('get', path, () => undefined);
  }

  /** Makes the next request of an operation fail. Several calls apply to successive requests. */
  failNext(method: HttpMethod, path: string, failure: Failure): void {
    this.interceptNext(method, path, () => failure);
  }

  /** Suspends the next request of an operation until `release` is called. */
  holdNext(method: HttpMethod, path: string) {
    let release!: (failure?: Failure) => void;
    const released = new Promise<Failure | undefined>((resolve) => (release = resolve));
    const arrived = new Promise<void>((resolve) => {
      this.interceptNext(method, path, () => {
        resolve();
        return released;
      });
    });
    return { arrived, release };
  }

  interceptNext(method: HttpMethod, path: string, interceptor: Interceptor): void {
    const route = `${method} ${path}`;
    this.interceptors.set(route, [...(this.interceptors.get(route) ?? []), interceptor]);
  }

  getRequests(method: HttpMethod, path: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  getOpenStreams(path: string): Response[] {
    return [...this.streamPaths].filter(([, openPath]) => openPath === path).map(([open]) => open);
  }

  emitEvent(path: string, { event, data }: StreamEvent): void {
    const frame = `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
    this.getOpenStreams(path).forEach((response) => response.write(frame));
  }

  private addRoute(method: HttpMethod, path: string, handler: Handler): void {
    const route = `${method} ${path}`;
    if (!this.handlers.has(route)) {
      this.app[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) =>
        this.dispatch(this.toFakeRequest(method, path, request), response),
      );
    }
    this.handlers.set(route, handler);
  }

  private toFakeRequest(method: HttpMethod, path: string, request: Request): FakeRequest {
    const { params, query, headers, body } = request;
    const userId = this.state.userIdsByAccessToken.get(headers.authorization?.slice(7) ?? '');
    const getUser = () =>
      findRecord(this.state.users, userId, new FakeProblem(401, 'invalid_token'));
    return { method, path, params, query, headers, body, getUser } as FakeRequest;
  }

  private async dispatch(request: FakeRequest, response: Response): Promise<void> {
    const route = `${request.method} ${request.path}`;
    if (!this.isReachable) return void response.destroy();
    this.requests.push(request);
    const failure = await this.interceptors.get(route)?.shift()?.();
    if (failure === 'no_response') return void response.destroy();
    try {
      if (failure instanceof FakeProblem) throw failure;
      if (!/^\/(auth\/|about)/.test(request.path)) request.getUser();
      const body = await this.handlers.get(route)?.(request as FakeRequest<never>);
      if (failure === 'lost_response') response.destroy();
      else if (request.path.endsWith('/stream')) this.openStream(request.path, response);
      else if (body === undefined) response.status(204).end();
      else response.json(body);
    } catch (error) {
      if (!(error instanceof FakeProblem)) throw error;
      sendProblem(response, error);
    }
  }

  private openStream(path: string, response: Response): void {
    if (response.destroyed) return;
    response.type('text/event-stream').flushHeaders();
    this.streamPaths.set(response, path);
    response.on('close', () => this.streamPaths.delete(response));
  }
}
