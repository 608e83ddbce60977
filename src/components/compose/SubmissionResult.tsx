import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HotlineButton } from '@/components/cards/HotlineButton';
import { BottomBar, ScrollScreen } from '@/components/layout';
import { UnsentEmergencyBanner } from '@/components/outbox/UnsentEmergencyBanner';
import { Banner, Card, IconCircle, ProgressBar, Tag, Text } from '@/components/ui';
import type { Submission, SubmissionState } from '@/hooks/compose/useSubmission';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCachedHotline } from '@/hooks/useCachedHotline';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { getErrorCodeMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/feedback';
import { formatDistance } from '@/utils/format';
import { NEARBY_RADIUS_METERS } from '@/utils/map-items';

import { SubmissionActions } from './SubmissionActions';

/** An empty bar would look stalled. */
const MIN_PROGRESS = 0.06;

const EMBLEMS: Record<SubmissionState['status'], { icon: IconName; tone: Tone }> = {
  sending: { icon: 'paper-plane', tone: 'primary' },
  sent: { icon: 'checkmark', tone: 'primary' },
  queued: { icon: 'cloud-offline', tone: 'warning' },
  refused: { icon: 'close', tone: 'emergency' },
};

interface ResultText {
  title: string;
  message: string;
  /** What happens next. */
  details: { icon: IconName; text: string }[];
}

function useResultText({ content: { kind }, state }: Submission): ResultText {
  const { t } = useTranslation('compose');
  const distance = formatDistance(NEARBY_RADIUS_METERS);
  switch (state.status) {
    case 'sending':
      return {
        title: t('result.sending.title'),
        message: t('result.sending.message'),
        details: [],
      };
    case 'sent':
      return {
        title: t(`result.sent.${kind}.title`),
        message: t(`result.sent.${kind}.message`),
        details: [
          { icon: 'location', text: t(`result.sent.${kind}.now`, { distance }) },
          { icon: 'notifications', text: t(`result.sent.${kind}.later`) },
        ],
      };
    case 'queued':
      return {
        title: t('result.queued.title'),
        message: t('result.queued.message'),
        details: [
          { icon: 'sync', text: t('result.queued.now') },
          { icon: 'location', text: t('result.queued.later') },
        ],
      };
    case 'refused':
      return {
        title: t('result.refused.title'),
        message: getErrorCodeMessage(state.errorCode),
        details: [{ icon: 'bookmark', text: t('result.refused.kept') }],
      };
  }
}

/** Replaces a form from the moment that it is sent. */
export function SubmissionResult({ submission }: { submission: Submission }) {
  const { t } = useTranslation(['compose', 'outbox']);
  const { content, state } = submission;
  const { status } = state;
  const { title, message, details } = useResultText(submission);
  const { icon, tone } = EMBLEMS[status];
  const { soft } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  const isEmergency = content.kind === 'report' && content.payload.is_emergency;
  const isUnsentEmergency = isEmergency && status !== 'sent';

  const warning = isUnsentEmergency ? t('outbox:emergency.title') : '';
  useAnnouncement(`${title}. ${message} ${warning}`);
  useEffect(() => {
    if (status === 'sent') playHaptic('success');
    if (status === 'refused') playHaptic('refusal');
  }, [status]);

  return (
    <ScrollScreen
      contentClassName="justify-center"
      footer={
        <BottomBar>
          <SubmissionActions submission={submission} />
        </BottomBar>
      }
    >
      {/* Focusable, so that a hardware keyboard can scroll a result that has no control. */}
      <View tabIndex={0} className="items-center gap-1.5">
        <View className="mb-2 rounded-full p-4" style={{ backgroundColor: soft }}>
          <IconCircle isSolid icon={icon} tone={tone} size={isEmergency ? 56 : 96} />
        </View>
        <Text role="heading" variant="title" className="max-w-full text-center">
          {title}
        </Text>
        <Text variant="large" tone="muted" className="max-w-full text-center">
          {message}
        </Text>
        {status === 'queued' && (
          <Tag tone="warning" icon="time" label={t('result.queued.tag')} className="mt-1.5" />
        )}
      </View>
      {state.status === 'sending' && (
        <ProgressBar
          label={t('result.sending.progress')}
          value={Math.max(state.progress, MIN_PROGRESS)}
          className="mx-8"
        />
      )}
      {isUnsentEmergency && <UnsentEmergencyBanner />}
      {isEmergency && status === 'sent' && <HotlineReminder />}
      {details.length > 0 && (
        <Card className="gap-3.5">
          {details.map((detail) => (
            <View key={detail.icon} className="flex-row items-center gap-3">
              {!isLargeText && <IconCircle icon={detail.icon} size={40} />}
              <Text className="flex-1">{detail.text}</Text>
            </View>
          ))}
        </Card>
      )}
    </ScrollScreen>
  );
}

function HotlineReminder() {
  const { t } = useTranslation();
  const hotline = useCachedHotline();
  return (
    <Banner tone="emergency" message={t('disclaimer')}>
      {hotline && <HotlineButton hotline={hotline} size="small" />}
    </Banner>
  );
}
