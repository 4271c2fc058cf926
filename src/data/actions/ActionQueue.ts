import { onlineManager } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { v4 as generateUuid } from 'uuid';

import { hasStatus, isRefusal } from '@data/api/errors';
import { getBackoffDelayMs } from '@data/backoff';
import {
  deletePendingAction,
  insertPendingAction,
  readPendingActions,
} from '@data/storage/pendingActions';
import { createStore } from '@data/store';
import type { Clock, Database, Unsubscribe } from '@platform/types';

import type { Action, ActionOutcome, ActionResult, DroppedAction, PendingAction } from './types';

const REMINDER_MAX_AGE_MS = millisecondsInHour;
const SERVER_ERROR_LIMIT = 5;

type ActionQueueOptions = {
  database: Database;
  clock: Clock;
  sendAction: (pendingAction: PendingAction) => Promise<ActionResult>;
};

function isExpired({ action, createdAt }: PendingAction, now: number): boolean {
  const isReminder = action.type === 'remindAttendee' || action.type === 'remindFixture';
  return isReminder && now - createdAt > REMINDER_MAX_AGE_MS;
}

/** Stores actions in SQLite, and sends them one at a time, in order. */
export class ActionQueue {
  readonly pendingActions = createStore<PendingAction[]>([]);
  /** Whether the latest attempt to send left actions pending. */
  readonly isStalled = createStore(false);
  /** Actions that will never be sent, and that the user has not been told about. */
  readonly droppedActions = createStore<DroppedAction[]>([]);
  /** The first pending action, once repeated 500 responses allow the user to discard it. */
  readonly blockingAction = createStore<PendingAction | null>(null);

  private readonly options: ActionQueueOptions;
  private readonly outcomeResolvers = new Map<string, (outcome: ActionOutcome) => void>();
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  private serverErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ActionQueueOptions) {
    this.options = options;
  }

  /** Loads the stored actions, and keeps sending until the returned function is called. */
  async startSending(): Promise<Unsubscribe> {
    this.pendingActions.setState(await readPendingActions(this.options.database));
    this.isRunning = true;
    const unsubscribe = onlineManager.subscribe(() => this.sendPendingActions());
    this.sendPendingActions();
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** Queues `action`. A refusal goes to `droppedActions`. */
  async enqueueAction(action: Action, id: string = generateUuid()): Promise<void> {
    const pendingAction = { id, action, createdAt: this.options.clock.getTime() };
    this.pendingActions.setState([...this.pendingActions.getState(), pendingAction]);
    await insertPendingAction(this.options.database, pendingAction);
    this.sendPendingActions();
  }

  /** Queues `action` and resolves to its outcome, which is `queued` if it cannot be sent now. */
  submitAction(action: Action): Promise<ActionOutcome> {
    return new Promise((resolve, reject) => {
      const id = generateUuid();
      this.outcomeResolvers.set(id, resolve);
      this.enqueueAction(action, id).catch(reject);
    });
  }

  async removeAction(id: string): Promise<void> {
    this.failureCount = 0;
    this.serverErrorCount = 0;
    this.blockingAction.setState(null);
    this.pendingActions.setState(this.pendingActions.getState().filter(item => item.id !== id));
    await deletePendingAction(this.options.database, id);
  }

  /** Sends until the queue is empty or a request fails, without waiting for a scheduled retry. */
  async sendPendingActions(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let next = this.getSendableAction(); next; next = this.getSendableAction()) {
        await this.processAction(next);
      }
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.isSending = false;
    this.isStalled.setState(this.pendingActions.getState().length > 0);
    this.outcomeResolvers.forEach(resolve => resolve({ status: 'queued' }));
    this.outcomeResolvers.clear();
  }

  private getSendableAction(): PendingAction | undefined {
    const canSend = this.isRunning && onlineManager.isOnline();
    return canSend ? this.pendingActions.getState()[0] : undefined;
  }

  private async processAction(pendingAction: PendingAction): Promise<void> {
    if (isExpired(pendingAction, this.options.clock.getTime())) {
      await this.removeAction(pendingAction.id);
      this.reportDroppedAction({ ...pendingAction, reason: 'expired' });
      return;
    }
    const outcome = await this.requestOutcome(pendingAction);
    await this.removeAction(pendingAction.id);
    const resolveOutcome = this.outcomeResolvers.get(pendingAction.id);
    if (resolveOutcome) {
      resolveOutcome(outcome);
    } else if (outcome.status === 'refused') {
      this.reportDroppedAction({ ...pendingAction, reason: outcome.error });
    }
  }

  /** Rejects if the request may succeed on a retry. */
  private async requestOutcome(pendingAction: PendingAction): Promise<ActionOutcome> {
    try {
      return { status: 'sent', result: await this.options.sendAction(pendingAction) };
    } catch (error) {
      if (isRefusal(error)) {
        return { status: 'refused', error };
      }
      throw error;
    }
  }

  private reportDroppedAction(droppedAction: DroppedAction): void {
    this.droppedActions.setState([...this.droppedActions.getState(), droppedAction]);
  }

  private scheduleRetry(error: unknown): void {
    if (!this.isRunning) {
      return;
    }
    this.failureCount += 1;
    this.serverErrorCount += hasStatus(error, 500) ? 1 : 0;
    if (this.serverErrorCount === SERVER_ERROR_LIMIT) {
      this.serverErrorCount = 0;
      this.blockingAction.setState(this.pendingActions.getState()[0] ?? null);
    }
    const delayMs = getBackoffDelayMs(this.failureCount);
    this.retryTimer = setTimeout(() => this.sendPendingActions(), delayMs);
  }
}
