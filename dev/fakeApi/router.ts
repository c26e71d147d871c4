import { convertToHttpError, HttpError } from './errors';
import type { FakeDatabase, FakeUser, MemberContext } from './FakeDatabase';

export interface ReceivedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string;
  /** The parsed JSON body, or the FormData of a multipart one. */
  body: unknown;
}

export interface RouteRequest extends ReceivedRequest {
  database: FakeDatabase;
  /** The value of the path's `:id` segment. */
  id: string;
  authenticateUser(): FakeUser;
  authenticateMember(): MemberContext;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** May contain one `:id` segment. */
  path: string;
  /** Returns a JSON value for status 200, or a Response. Throws an HttpError to refuse. */
  handle(request: RouteRequest): object | Promise<object>;
}

export function buildErrorResponse({ status, body }: HttpError): Response {
  return Response.json(body, { status });
}

export async function dispatchRequest(
  routes: Route[],
  database: FakeDatabase,
  request: ReceivedRequest,
): Promise<Response> {
  for (const route of routes) {
    const match = new RegExp(`^${route.path.replace(':id', '([^/]+)')}$`).exec(request.path);
    if (!match || route.method !== request.method) {
      continue;
    }
    try {
      const result = await route.handle({
        ...request,
        database,
        id: decodeURIComponent(match[1] ?? ''),
        authenticateUser: () => database.authenticateUser(request.token),
        authenticateMember: () => database.authenticateMember(request.token),
      });
      return result instanceof Response ? result : Response.json(result);
    } catch (error) {
      return buildErrorResponse(convertToHttpError(error));
    }
  }
  const message = `The fake API has no route for ${request.method} ${request.path}`;
  return buildErrorResponse(new HttpError(404, 'not_found', { message }));
}
