import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, ScrollScreen } from '@/components/layout';
import { QueryState, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useAbout } from '@/hooks/useAbout';

/** Shows a policy text from the server, which serves the same text as a public page. */
export function PolicyPage({ policy }: { policy: 'rules' | 'privacy' }) {
  const { t } = useTranslation('account');
  const query = useAbout();

  return (
    <ScrollScreen header={<Header title={t(`about.${policy}`)} />} contentClassName="gap-6 pt-3">
      <QueryState query={query} skeleton={<PolicySkeleton />}>
        {(about) =>
          about[policy].sections.map(({ heading, body }) => (
            // Focusable, so that a hardware keyboard can scroll a page that has no controls.
            <View key={heading} tabIndex={0} className="gap-1.5">
              <Text role="heading" variant="heading">
                {heading}
              </Text>
              <Text selectable variant="large" tone="muted">
                {body}
              </Text>
            </View>
          ))
        }
      </QueryState>
    </ScrollScreen>
  );
}

function PolicySkeleton() {
  return (
    <SkeletonGroup className="gap-8">
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-3">
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5 w-2/3" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
