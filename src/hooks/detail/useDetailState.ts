import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findCachedCard, type CardOfKind } from '@/services/detail.service';
import type { MapItemKind } from '@/types/api.types';
import { hasErrorCode } from '@/utils/api-error';

import { useLatestError } from '../useLatestError';

export interface DetailState<TCard, TDetails> {
  /** The loaded item, or its card from a cached list until then. Undefined once it is gone. */
  card: TCard | undefined;
  /** Undefined until the item's own request has succeeded. */
  details: TDetails | undefined;
  /** True when the item was deleted, or the user may no longer read it. */
  isGone: boolean;
  error: unknown;
  isFetching: boolean;
}

export function useDetailState<TKind extends MapItemKind, TDetails extends CardOfKind<TKind>>(
  kind: TKind,
  id: string,
  query: UseQueryResult<TDetails>,
): DetailState<CardOfKind<TKind>, TDetails> {
  const cachedCard = useMemo(() => findCachedCard(kind, id), [kind, id]);
  const error = useLatestError(query);
  const isGone = hasErrorCode(error, 'not_found');
  return {
    card: isGone ? undefined : (query.data ?? cachedCard),
    details: isGone ? undefined : query.data,
    isGone,
    error,
    isFetching: query.isFetching,
  };
}
