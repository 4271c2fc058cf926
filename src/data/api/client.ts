import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import { isServerRespondingStore } from '@data/connectivity';
import type { ErrorBody } from '@domain/contracts';
import type { paths } from '@domain/contracts/schema';

import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export type ApiResult = { response: Response; data?: unknown; error?: ErrorBody };

type SuccessBody<Result extends ApiResult> = Extract<Result, { error?: never }>['data'];

async function fetchWithTimeout(request: Request): Promise<Response> {
  if (!onlineManager.isOnline()) {
    throw new NetworkError('device is offline');
  }
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    isServerRespondingStore.setState(true);
    return response;
  } catch (cause) {
    isServerRespondingStore.setState(false);
    throw new NetworkError(`request with method=${request.method} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return createClient<paths>({ baseUrl, headers, fetch: fetchWithTimeout });
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<SuccessBody<Result>> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new ApiError(response.status, error?.code === undefined ? null : error);
  }
  return data;
}
