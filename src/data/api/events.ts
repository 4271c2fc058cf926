import { focusManager, onlineManager } from '@tanstack/react-query';

import { getBackoffDelayMs } from '@data/backoff';
import type { Unsubscribe } from '@platform/types';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

// OpenAPI does not describe WebSocket frames, so this type is not generated.
export type ServerEvent =
  | { type: 'ready' }
  | { type: 'inbox_changed' }
  | { type: 'squad_changed'; squadId: string; fixtureId: string | null };

type EventSubscriptionOptions = {
  apiBaseUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onUnauthenticated: () => void;
};

/** Keeps one WebSocket open while the device is online and the app is in the foreground. */
export function subscribeToServerEvents(options: EventSubscriptionOptions): Unsubscribe {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function reopenSocket(): void {
    closeSocket();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    const newSocket = new WebSocket(`${options.apiBaseUrl.replace(/^http/, 'ws')}/events`);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token: options.token }));
    newSocket.onmessage = message => {
      failureCount = 0;
      options.onEvent(JSON.parse(message.data));
    };
    newSocket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        options.onUnauthenticated();
        return;
      }
      reconnectTimer = setTimeout(reopenSocket, getBackoffDelayMs(failureCount));
      failureCount += 1;
    };
    socket = newSocket;
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(reopenSocket);
  const unsubscribeFromFocus = focusManager.subscribe(reopenSocket);
  reopenSocket();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeSocket();
  };
}
