import type { Me } from '@/api/generated';

export type HttpRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  token: string | undefined;
};

export type HttpReply = { status?: number; body?: unknown };

type RouteRequest<Body> = Pick<HttpRequest, 'query'> & { params: Record<string, string>; body: Body; user: Me };

/** `Body` is the handler's own claim about the request, since the JSON arrives untyped. */
type AddRoute = <Body>(
  method: string,
  pattern: string,
  handle: (request: RouteRequest<Body>) => HttpReply,
) => void;

type AddPublicRoute = <Body>(method: string, pattern: string, handle: (body: Body) => HttpReply) => void;

/** Thrown by a handler to reply in the API's error format. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Record<string, string[]>,
  ) {
    super(code);
  }
}

export function buildErrorReply(status: number, code: string, fields?: Record<string, string[]>): HttpReply {
  return { status, body: { code, message: code, fields } };
}

export function buildPageReply(results: unknown[]): HttpReply {
  return { body: { results, nextCursor: null } };
}

type Route = {
  method: string;
  pattern: RegExp;
  handle(request: HttpRequest, params: Record<string, string>): HttpReply;
};

function copyBody<Body>(request: HttpRequest): Body {
  return JSON.parse(JSON.stringify(request.body ?? null));
}

export function createRouter(authenticate: (token: string | undefined) => Me) {
  const routes: Route[] = [];

  function register(method: string, pattern: string, handle: Route['handle']) {
    routes.unshift({ method, pattern: new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), handle });
  }

  const addRoute: AddRoute = (method, pattern, handle) =>
    register(method, pattern, (request, params) =>
      handle({ params, query: request.query, body: copyBody(request), user: authenticate(request.token) }),
    );

  const addPublicRoute: AddPublicRoute = (method, pattern, handle) =>
    register(method, pattern, (request) => handle(copyBody(request)));

  function handleRequest(request: HttpRequest): HttpReply {
    const route = routes.find(({ method, pattern }) => method === request.method && pattern.test(request.path));
    if (!route) return buildErrorReply(404, 'not_found');
    try {
      return route.handle(request, { ...route.pattern.exec(request.path)?.groups });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return buildErrorReply(error.status, error.code, error.fields);
    }
  }

  return { addRoute, addPublicRoute, handleRequest };
}

export type Router = ReturnType<typeof createRouter>;
