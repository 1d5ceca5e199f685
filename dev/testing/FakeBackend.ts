import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { StreamEvent } from '../../src/services/api';
import type {
  DeviceServices,
  SocketHandlers,
} from '../../src/services/device/DeviceServices';

export interface FakeRequest {
  /** Such as `GET /rooms`. */
  route: string;
  params: Record<string, unknown>;
  headers: InternalAxiosRequestConfig['headers'];
  body: unknown;
}

type Reply = { status?: number; body?: unknown } | 'offline' | 'timeout';
type Responder = (request: FakeRequest) => Reply | Promise<Reply>;

/** Answers requests with what a test has registered. It holds no business rules. */
export class FakeBackend {
  readonly requests: FakeRequest[] = [];
  readonly sockets = new Set<SocketHandlers>();
  private readonly responders = new Map<string, Responder>();

  setResponder(route: string, responder: Responder): void {
    this.responders.set(route, responder);
  }

  setResponse<Body>(route: string, body: Body): void {
    this.setResponder(route, () => ({ body }));
  }

  setError(
    route: string,
    status: number,
    code: string,
    details?: object,
  ): void {
    this.setResponder(route, () => ({
      status,
      body: { code, message: code, ...details },
    }));
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  emitEvent(event: StreamEvent): void {
    this.sockets.forEach(socket => socket.onMessage(JSON.stringify(event)));
  }

  readonly openSocket: DeviceServices['openSocket'] = (
    _url,
    _headers,
    handlers,
  ) => {
    this.sockets.add(handlers);
    return { close: () => this.sockets.delete(handlers) };
  };

  readonly httpAdapter: AxiosAdapter = async config => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const reply = (await this.responders.get(request.route)?.(request)) ?? {
      status: 404,
      body: { code: 'not_found', message: request.route },
    };
    if (typeof reply === 'string') {
      throw new AxiosError(
        reply,
        reply === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
        config,
      );
    }
    const response = {
      status: reply.status ?? 200,
      statusText: '',
      data: reply.body,
      headers: {},
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError(
        `status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}
