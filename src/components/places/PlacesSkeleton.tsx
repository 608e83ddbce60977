import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function PlacesSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-11 w-11 rounded-full" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-1/2" />
              <Skeleton className="h-3 w-3/4" />
            </View>
          </View>
          <View className="flex-row gap-2.5">
            <Skeleton className="h-11 flex-1 rounded-control" />
            <Skeleton className="h-11 flex-1 rounded-control" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
