import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Countdown, Icon, Text } from '@/components/ui';
import { useBackToMap } from '@/hooks/detail/useBackToMap';
import { useSessionStore } from '@/stores/session.store';
import type { ReportCard } from '@/types/api.types';
import type { ClaimOutcome } from '@/utils/claim-outcome';

import { BadgeProgressList } from './BadgeProgressList';
import { OutcomeLayout } from './OutcomeLayout';

export function ClaimOutcomeView({
  report,
  outcome,
}: {
  report: ReportCard;
  outcome: ClaimOutcome;
}) {
  const { t } = useTranslation(['helpProof', 'report']);
  const navigation = useNavigation();
  const returnToMap = useBackToMap();
  const firstName = useSessionStore((state) => state.user?.first_name ?? '');
  const name = report.owner.first_name;
  const mapAction = { label: t('report:backToMap'), onPress: returnToMap };

  if (outcome.kind === 'approved') {
    return (
      <OutcomeLayout
        icon="checkmark"
        tone="helped"
        title={t('verified.title', { name: firstName })}
        message={t('verified.told', { name })}
        action={mapAction}
      >
        {report.status === 'helped' && report.helped_at && report.expires_at && (
          <Countdown
            variant="large"
            tone="muted"
            startsAt={report.helped_at}
            endsAt={report.expires_at}
            formatSentence={(time) => t('verified.countdown', { time })}
            className="-mt-3 max-w-full text-center"
          />
        )}
        <PointsLabel text={t('report:points', { points: outcome.claim.points })} />
        <BadgeProgressList isEmergency={report.is_emergency} />
      </OutcomeLayout>
    );
  }
  if (outcome.kind === 'requested') {
    return (
      <OutcomeLayout
        icon="paper-plane"
        tone="primary"
        title={t('requested.title')}
        message={t('requested.message', { name })}
        action={{ label: t('backToReport'), onPress: navigation.goBack }}
      >
        <PointsLabel text={t('requested.points', { points: outcome.claim.points })} />
      </OutcomeLayout>
    );
  }
  const isHelped = outcome.kind === 'helped_by_other';
  return (
    <OutcomeLayout
      icon={isHelped ? 'heart' : 'paw'}
      tone={isHelped ? 'helped' : 'neutral'}
      title={t(`ended.${outcome.kind}.title`)}
      message={t(`ended.${outcome.kind}.message`)}
      action={mapAction}
    />
  );
}

function PointsLabel({ text }: { text: string }) {
  return (
    <View className="mb-3 max-w-full flex-row items-center gap-1.5 rounded-card border border-accent bg-primary-soft px-4 py-2">
      <Icon name="star" size={18} tone="primary" />
      <Text variant="subheading" tone="primary">
        {text}
      </Text>
    </View>
  );
}
