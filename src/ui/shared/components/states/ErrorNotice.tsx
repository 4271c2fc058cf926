import type { ReactNode } from 'react';

import { describeError } from '@ui/shared/format/errors';

import { Notice } from '../primitives/Notice';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (error === null) {
    return null;
  }
  return <Notice tone="error" icon="alert-circle-outline" message={describeError(error)} />;
}
