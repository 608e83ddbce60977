import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, ScrollScreen } from '@/components/layout';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '@/components/ui';
import { useBackToMap } from '@/hooks/detail/useBackToMap';
import type { DetailState } from '@/hooks/detail/useDetailState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DetailLayout } from './DetailLayout';

interface DetailFallbackProps {
  /** The namespace that holds the item's `title` and `gone` texts. */
  namespace: 'report' | 'lostPet';
  state: DetailState<unknown, unknown>;
  onRetry: () => void;
}

/** A detail screen with nothing to show: the item is loading, has failed to load, or is gone. */
export function DetailFallback({ namespace, state, onRetry }: DetailFallbackProps) {
  const { t } = useTranslation(['report', 'lostPet']);
  const returnToMap = useBackToMap();
  const title = t(`${namespace}:title`);
  const goneTitle = t(`${namespace}:gone.title`);
  useAnnouncement(state.isGone ? goneTitle : undefined);

  if (!state.error) {
    return (
      <DetailLayout title={title} photos={undefined}>
        <ItemSkeleton />
      </DetailLayout>
    );
  }
  return (
    <ScrollScreen header={<Header title={title} />} contentClassName="justify-center pb-20">
      {state.isGone ? (
        <EmptyState
          title={goneTitle}
          message={t(`${namespace}:gone.message`)}
          action={{ label: t('backToMap'), icon: 'map', onPress: returnToMap }}
        />
      ) : (
        <ErrorState error={state.error} onRetry={onRetry} isRetrying={state.isFetching} />
      )}
    </ScrollScreen>
  );
}

function ItemSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <View className="flex-row gap-2">
        <Skeleton className="h-6 w-24 rounded-full" />
        <Skeleton className="h-6 w-16 rounded-full" />
      </View>
      <Skeleton className="h-5 w-full" />
      <Skeleton className="h-5 w-3/4" />
      <Skeleton className="h-3.5 w-1/2" />
      <Skeleton className="mt-2 h-20 w-full rounded-card" />
      <Skeleton className="mt-2 h-5 w-24" />
      <Skeleton className="h-12 w-full rounded-full" />
    </SkeletonGroup>
  );
}
