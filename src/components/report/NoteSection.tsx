import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedList } from '@/components/detail/FeedList';
import { FeedRow } from '@/components/detail/FeedRow';
import { MenuButton } from '@/components/detail/MenuButton';
import { DetailHeading } from '@/components/detail/DetailHeading';
import { Avatar, Button } from '@/components/ui';
import { useNotes } from '@/hooks/detail/useFeed';
import { useItemMutation } from '@/hooks/detail/useItemMutation';
import { useNewNoteAnnouncement } from '@/hooks/detail/useNewNoteAnnouncement';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { useServerTime } from '@/hooks/useServerTime';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import type { Report, ReportCard } from '@/types/api.types';
import { formatAge } from '@/utils/format';

import { NoteComposer } from './NoteComposer';

export function NoteSection({ report, details }: { report: ReportCard; details?: Report }) {
  const { t } = useTranslation('report');
  const feed = useNotes(report.id);
  const now = useServerTime();
  const createSafetyActions = useSafetyActions();
  const acceptsNotes = report.status === 'open' || report.status === 'helped';
  useNewNoteAnnouncement(feed.items);

  return (
    <View className="gap-3">
      <DetailHeading title={t('notes.title')}>
        {acceptsNotes && details?.is_following && <MuteButton report={details} />}
      </DetailHeading>
      {acceptsNotes && <NoteComposer reportId={report.id} />}
      <FeedList
        feed={feed}
        emptyMessage={t(acceptsNotes ? 'notes.empty' : 'notes.emptyFinished')}
        moreLabel={t('notes.more')}
        renderItem={({ id, author, body, created_at }) => (
          <FeedRow
            key={id}
            leading={<Avatar name={author.first_name} />}
            author={author}
            age={formatAge(created_at, now)}
            text={body}
            menuButton={
              <MenuButton
                label={t('notes.options', { name: author.first_name })}
                title={t('notes.sheetTitle', { name: author.first_name })}
                actions={createSafetyActions({ author, content: { type: 'note', id } })}
              />
            }
          />
        )}
      />
    </View>
  );
}

function MuteButton({ report: { id, is_muted: isMuted } }: { report: Report }) {
  const { t } = useTranslation('report');
  const mutation = useItemMutation<boolean>(
    queryKeys.report(id),
    (shouldMute) =>
      requestApi(shouldMute ? 'put' : 'delete', '/reports/{id}/mute', { path: { id } }),
    (shouldMute) => t(shouldMute ? 'notes.muted' : 'notes.unmuted'),
  );
  return (
    <Button
      size="small"
      variant="text"
      icon={isMuted ? 'notifications-off' : 'notifications-outline'}
      label={t(isMuted ? 'notes.unmute' : 'notes.mute')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(!isMuted)}
      className="-my-2.5 -mr-2 px-2"
    />
  );
}
