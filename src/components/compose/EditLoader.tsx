import type { UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/layout';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '@/components/ui';
import { discardDraft } from '@/services/draft.service';
import type { DraftKey } from '@/stores/draft.store';
import { hasErrorCode } from '@/utils/api-error';

import { FormHeader } from './FormHeader';

interface EditLoaderProps<Data> {
  title: string;
  draftKey: DraftKey;
  query: UseQueryResult<Data>;
  isEditable: (record: Data) => boolean;
  children: (record: Data) => ReactNode;
}

/** Renders `children` once the record is loaded, and for as long as it can be edited. */
export function EditLoader<Data>({
  title,
  draftKey,
  query,
  isEditable,
  children,
}: EditLoaderProps<Data>) {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  const { data: record, error } = query;
  const isFinished =
    hasErrorCode(error, 'not_found') || (record !== undefined && !isEditable(record));

  useEffect(() => {
    if (isFinished) void discardDraft(draftKey);
  }, [draftKey, isFinished]);

  if (record !== undefined && !isFinished) return children(record);
  return (
    <ScrollScreen
      header={<FormHeader title={title} />}
      contentClassName={isFinished || error ? 'justify-center pb-20' : 'pt-3'}
    >
      {isFinished && (
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t('edit.finishedTitle')}
          message={t('edit.finishedMessage')}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      )}
      {!isFinished && error && (
        <ErrorState
          error={error}
          isRetrying={query.isFetching}
          onRetry={() => void query.refetch()}
        />
      )}
      {!isFinished && !error && <FormSkeleton />}
    </ScrollScreen>
  );
}

function FormSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-6 w-2/5" />
      <View className="flex-row gap-3">
        <Skeleton className="h-28 flex-1 rounded-card" />
        <Skeleton className="h-28 flex-1 rounded-card" />
        <Skeleton className="h-28 flex-1 rounded-card" />
      </View>
      <Skeleton className="mt-4 h-6 w-3/5" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
    </SkeletonGroup>
  );
}
