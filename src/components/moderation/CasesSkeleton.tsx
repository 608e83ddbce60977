import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function CasesSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-6 w-20 rounded-full" />
          </View>
          <Skeleton className="h-16 rounded-control" />
          <Skeleton className="h-3 w-1/2" />
          <View className="flex-row gap-2">
            <Skeleton className="h-11 flex-1 rounded-control" />
            <Skeleton className="h-11 flex-1 rounded-control" />
            <Skeleton className="h-11 flex-1 rounded-control" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
