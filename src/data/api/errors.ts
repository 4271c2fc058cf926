import type { ErrorBody } from '@domain/contracts';

/** The request got no response: the device is offline, the connection failed, or it timed out. */
export class NetworkError extends Error {}

/** The response had an error status. `body` is null if a proxy or an unhandled error produced it. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody | null;

  constructor(status: number, body: ErrorBody | null) {
    super(`request failed with status=${status} code=${body?.code}`);
    this.status = status;
    this.body = body;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isAccessDenied(error: unknown): boolean {
  return hasStatus(error, 403) || hasStatus(error, 404);
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}
