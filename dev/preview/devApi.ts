// The /dev routes are absent from openapi.json, so their types are not generated.

const POLL_INTERVAL_MS = 1000;

export const API_BASE_URL = `${window.location.origin}/api`;

export type TestAccount = { email: string; displayName: string | null; description: string };

export type ServerClock = { now: number; isFrozen: boolean };

export type RecordedEmail = { to: string; subject: string; html: string };

export type RecordedPush = { title: string; body: string; data: { fixtureId: string } };

export async function callDevRoute<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(`${API_BASE_URL}/dev/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`/dev/${path} failed with status=${response.status}`);
  }
  return JSON.parse((await response.text()) || 'null');
}

/** Calls `onResponse` with the body of GET /dev/`path` every second, until the result is called. */
export function pollDevRoute<Body>(path: string, onResponse: (body: Body) => void): () => void {
  function sendRequest(): void {
    // A request fails while the server is starting, and the next one replaces it.
    callDevRoute<Body>('GET', path).then(onResponse, () => {});
  }
  sendRequest();
  const timer = setInterval(sendRequest, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
