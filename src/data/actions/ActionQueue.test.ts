import { onlineManager } from '@tanstack/react-query';

import { ApiError, NetworkError } from '@data/api/errors';
import { buildAction, NOW } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import { ActionQueue } from './ActionQueue';

const FIXTURE_FULL_ERROR = new ApiError(409, { code: 'fixture_full', detail: '' });
const FIRST_ACTION = buildAction({ attendeeId: 'first' });
const SECOND_ACTION = buildAction({ attendeeId: 'second' });

let device, services, sendAction, queue, stopSending;

async function startQueue() {
  queue = new ActionQueue({ database: services.database, clock: services.clock, sendAction });
  stopSending = await queue.startSending();
}

async function enqueueOffline(...actions) {
  onlineManager.setOnline(false);
  await Promise.all(actions.map(action => queue.enqueueAction(action)));
}

async function reconnectAndAdvance(durationMs = 0) {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function getSentActions() {
  return sendAction.mock.calls.map(([{ action }]) => action);
}

beforeEach(async () => {
  ({ device, services } = await createTestDevice());
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  sendAction = jest.fn(async () => null);
  await startQueue();
});

afterEach(() => {
  stopSending();
  jest.useRealTimers();
});

it('lists an action as pending synchronously', () => {
  queue.enqueueAction(FIRST_ACTION);

  expect(queue.pendingActions.getState()).toMatchObject([{ action: FIRST_ACTION }]);
});

it('sends nothing while offline', async () => {
  await enqueueOffline(FIRST_ACTION);

  expect(sendAction).not.toHaveBeenCalled();
});

it('sends one request at a time', async () => {
  sendAction.mockReturnValueOnce(new Promise(() => {}));
  await enqueueOffline(FIRST_ACTION, SECOND_ACTION);

  await reconnectAndAdvance();

  expect(getSentActions()).toEqual([FIRST_ACTION]);
});

it('sends stored actions in order after a restart', async () => {
  await enqueueOffline(FIRST_ACTION, SECOND_ACTION);
  stopSending();

  await startQueue();
  await reconnectAndAdvance();

  expect(getSentActions()).toEqual([FIRST_ACTION, SECOND_ACTION]);
});

it('does not repeat a sent action after a restart', async () => {
  await queue.submitAction(FIRST_ACTION);
  stopSending();

  await startQueue();

  expect(getSentActions()).toEqual([FIRST_ACTION]);
});

it.each([
  ['a network error', new NetworkError()],
  ['429', new ApiError(429, null)],
  ['503', new ApiError(503, null)],
])('retries before sending later actions after %s', async (_, error) => {
  sendAction.mockRejectedValueOnce(error);
  await enqueueOffline(FIRST_ACTION, SECOND_ACTION);

  await reconnectAndAdvance(500);

  expect(getSentActions()).toEqual([FIRST_ACTION, FIRST_ACTION, SECOND_ACTION]);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    sendAction.mockRejectedValueOnce(FIXTURE_FULL_ERROR);
    await enqueueOffline(FIRST_ACTION, SECOND_ACTION);
    await reconnectAndAdvance(60_000);
  });

  it('reports the action and its reason', () => {
    expect(queue.droppedActions.getState()).toMatchObject([
      { action: FIRST_ACTION, reason: FIXTURE_FULL_ERROR },
    ]);
  });

  it('continues with later actions', () => {
    expect(getSentActions()).toEqual([FIRST_ACTION, SECOND_ACTION]);
  });
});

it('drops only the reminders among actions older than one hour', async () => {
  const reminder = buildAction({ type: 'remindAttendee' });
  await enqueueOffline(reminder, FIRST_ACTION);
  device.updateState({ frozenAt: NOW + 3_600_001 });

  await reconnectAndAdvance();

  expect(queue.droppedActions.getState()).toMatchObject([{ action: reminder, reason: 'expired' }]);
});

describe('when every response is 500', () => {
  const FIFTH_ATTEMPT_DELAY_MS = 500 + 1000 + 2000 + 4000;

  beforeEach(async () => {
    sendAction.mockRejectedValue(new ApiError(500, null));
    await enqueueOffline(FIRST_ACTION);
  });

  it('does not offer to discard the action after four attempts', async () => {
    await reconnectAndAdvance(FIFTH_ATTEMPT_DELAY_MS - 1);

    expect(queue.blockingAction.getState()).toBeNull();
  });

  it('offers to discard the action after five attempts', async () => {
    await reconnectAndAdvance(FIFTH_ATTEMPT_DELAY_MS);

    expect(queue.blockingAction.getState()).toMatchObject({ action: FIRST_ACTION });
  });
});

describe('submitAction', () => {
  it('resolves to the result of a sent action', async () => {
    const result = { reservedCount: 3, suppressedCount: 1 };
    sendAction.mockResolvedValue(result);

    expect(await queue.submitAction(FIRST_ACTION)).toEqual({ status: 'sent', result });
  });

  it('gives a refusal to the caller instead of reporting it', async () => {
    sendAction.mockRejectedValue(FIXTURE_FULL_ERROR);

    const outcome = await queue.submitAction(FIRST_ACTION);

    expect(outcome).toEqual({ status: 'refused', error: FIXTURE_FULL_ERROR });
    expect(queue.droppedActions.getState()).toEqual([]);
  });

  it('resolves to queued after a network error', async () => {
    sendAction.mockRejectedValue(new NetworkError());

    expect(await queue.submitAction(FIRST_ACTION)).toEqual({ status: 'queued' });
  });
});
