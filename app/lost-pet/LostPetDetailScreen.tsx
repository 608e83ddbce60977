import { useTranslation } from 'react-i18next';

import { DetailFallback } from '@/components/detail/DetailFallback';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { CloseNoticeDialog } from '@/components/lost-pet/CloseNoticeDialog';
import { ContactNote } from '@/components/lost-pet/ContactNote';
import { LostPetActionBar } from '@/components/lost-pet/LostPetActionBar';
import { LostPetStatusCard } from '@/components/lost-pet/LostPetStatusCard';
import { LostPetSummary } from '@/components/lost-pet/LostPetSummary';
import { SightingSection } from '@/components/lost-pet/SightingSection';
import { StaleDataBanner } from '@/components/ui';
import { useDetailState } from '@/hooks/detail/useDetailState';
import { useLiveItem } from '@/hooks/detail/useLiveItem';
import { useNoticeClosing } from '@/hooks/detail/useNoticeClosing';
import { useLostPet } from '@/hooks/useLostPet';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { queryKeys } from '@/services/query-keys';
import type { SheetAction } from '@/stores/overlay.store';
import { useUserId } from '@/stores/session.store';
import type { RootScreenProps } from '@/types/navigation.types';

export function LostPetDetailScreen({ navigation, route }: RootScreenProps<'LostPetDetail'>) {
  const { t } = useTranslation(['lostPet', 'common']);
  const { lostPetId } = route.params;
  const userId = useUserId();
  const createSafetyActions = useSafetyActions();
  const openDirections = useOpenDirections();
  const closing = useNoticeClosing(lostPetId);
  const state = useDetailState('lost_pet', lostPetId, useLostPet(lostPetId));
  const { card: lostPet, details, error, isGone } = state;
  const streamPath = isGone ? null : `/lostpets/${encodeURIComponent(lostPetId)}/stream`;
  const refetchNotice = useLiveItem(streamPath, queryKeys.lostPet(lostPetId));

  if (!lostPet) return <DetailFallback namespace="lostPet" state={state} onRetry={refetchNotice} />;

  const isOwner = lostPet.owner.id === userId;
  const isActive = lostPet.status === 'active';
  const editAction: SheetAction = {
    label: t('common:actions.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditLostPet', { lostPetId }),
  };
  const actions: SheetAction[] = [
    ...(isOwner && isActive ? [editAction] : []),
    {
      label: t('lastSeenDirections'),
      icon: 'navigate-outline',
      onPress: () => openDirections(lostPet),
    },
    ...createSafetyActions({
      author: lostPet.owner,
      content: { type: 'lost_pet', id: lostPetId },
      onBlocked: navigation.goBack,
    }),
  ];
  const menuTitle = isOwner ? lostPet.name : t('byline', { name: lostPet.owner.first_name });
  const footer = isActive && (
    <LostPetActionBar
      lostPet={lostPet}
      contactNote={details?.contact_note}
      isOwner={isOwner}
      closing={closing}
    />
  );
  const contactNote = isActive && details && <ContactNote lostPet={details} isOwner={isOwner} />;

  return (
    <DetailLayout
      key={lostPetId}
      title={lostPet.name}
      photos={lostPet.photos}
      menu={{ title: menuTitle, actions }}
      footer={footer}
    >
      <StaleDataBanner error={error} onRetry={refetchNotice} />
      <LostPetSummary lostPet={lostPet} />
      <LostPetStatusCard lostPet={lostPet} />
      {!isOwner && contactNote}
      <SightingSection lostPet={lostPet} isOwner={isOwner} />
      {isOwner && contactNote}
      {closing.isDialogOpen && <CloseNoticeDialog name={lostPet.name} closing={closing} />}
    </DetailLayout>
  );
}
