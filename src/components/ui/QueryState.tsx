import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Picks the loading, error, offline, empty or filled state. Cached data outlives a failed refresh. */
export function QueryState<Data>({
  query: { data, error, isFetching, refetch },
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  children,
}: QueryStateProps<Data>) {
  const retryQuery = () => void refetch();
  const hasContent = data !== undefined && !isEmpty?.(data);

  if (error && !hasContent) {
    return <ErrorState error={error} onRetry={retryQuery} isRetrying={isFetching} />;
  }
  if (data === undefined) return skeleton;
  if (!hasContent) return empty;
  return (
    <>
      <StaleDataBanner error={error} onRetry={retryQuery} />
      {children(data)}
    </>
  );
}
