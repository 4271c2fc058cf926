import type { Database } from '@platform/types';

import { readValue, writeValue } from './keyValues';

const PUSH_PROMPT_KEY = 'pushPrompt';

export async function hasAnsweredPushPrompt(database: Database): Promise<boolean> {
  return (await readValue(database, PUSH_PROMPT_KEY)) !== null;
}

export function markPushPromptAnswered(database: Database): Promise<void> {
  return writeValue(database, PUSH_PROMPT_KEY, 'answered');
}
