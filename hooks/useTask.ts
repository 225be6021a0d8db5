import { useState } from 'react';

import { messageOf } from '../core/errors';

/** Runs one piece of work at a time for a form, and keeps its failure to show. */
export function useTask() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(work: () => Promise<unknown> | void): void {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    (async () => work())()
      .catch((failure) => setError(messageOf(failure)))
      .finally(() => setIsBusy(false));
  }

  return { run, isBusy, error, clearError: () => setError(null) };
}
