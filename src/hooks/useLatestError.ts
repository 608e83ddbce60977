import { useState } from 'react';

interface QueryOutcome {
  error: Error | null;
  isSuccess: boolean;
  isPlaceholderData: boolean;
}

/**
 * The query's last error, until a request succeeds. React Query clears the error of a query without
 * data whenever it refetches, which would make the error state flicker at every poll.
 */
export function useLatestError({ error, isSuccess, isPlaceholderData }: QueryOutcome) {
  const [latestError, setLatestError] = useState(error);
  const currentError = isSuccess && !isPlaceholderData ? null : (error ?? latestError);
  if (currentError !== latestError) setLatestError(currentError);
  return currentError;
}
