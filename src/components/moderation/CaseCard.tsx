import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Tag, Text } from '@/components/ui';
import type { ModerationCase } from '@/types/api.types';
import { describeDeadline, getContentStatus } from '@/utils/moderation';

import { CaseActions } from './CaseActions';
import { CaseFlags } from './CaseFlags';
import { CaseHistory } from './CaseHistory';
import { FlaggedContent } from './FlaggedContent';

interface CaseCardProps {
  moderationCase: ModerationCase;
  /** The server's time in epoch milliseconds. */
  now: number;
}

export function CaseCard({ moderationCase, now }: CaseCardProps) {
  const { t } = useTranslation('safety');
  const { state, author, target_type: targetType, due_at: dueAt } = moderationCase;
  const title = t(`moderation.target.${targetType}`, { name: author.display_name });

  return (
    <Card role="group" aria-label={title} className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {state === 'open' ? (
          <Tag icon="time" {...describeDeadline(dueAt, now)} />
        ) : (
          <Tag
            label={t(`moderation.state.${state}`)}
            icon={state === 'actioned' ? 'shield-checkmark' : 'close-circle'}
            tone={state === 'actioned' ? 'primary' : 'neutral'}
          />
        )}
      </View>
      <FlaggedContent text={moderationCase.target_text} photos={moderationCase.photos} />
      <StatusTags moderationCase={moderationCase} />
      <CaseFlags flags={moderationCase.flags} />
      {state !== 'open' && <CaseHistory actions={moderationCase.actions} />}
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
}

/** The current state of the content and of its author, which later cases can change. */
function StatusTags({ moderationCase }: { moderationCase: ModerationCase }) {
  const { t } = useTranslation('safety');
  const contentStatus = getContentStatus(moderationCase);
  const isRemoved = contentStatus === 'hidden' || contentStatus === 'deleted';
  const { suspended } = moderationCase.author;
  if (!isRemoved && !suspended) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isRemoved && (
        <Tag
          icon={contentStatus === 'hidden' ? 'eye-off' : 'trash'}
          label={t(`moderation.status.${contentStatus}`)}
        />
      )}
      {suspended && (
        <Tag icon="person-remove" tone="emergency" label={t('moderation.status.suspended')} />
      )}
    </View>
  );
}
