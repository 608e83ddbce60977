import { useTranslation } from 'react-i18next';

import { HiddenStatusCard } from '@/components/detail/HiddenStatusCard';
import { StatusCard } from '@/components/detail/StatusCard';
import type { LostPetCard } from '@/types/api.types';

/** Renders nothing for an active notice. */
export function LostPetStatusCard({ lostPet }: { lostPet: LostPetCard }) {
  const { t } = useTranslation(['lostPet', 'report']);
  if (lostPet.status === 'active') return null;
  if (lostPet.status === 'hidden') return <HiddenStatusCard />;
  return lostPet.was_found ? (
    <StatusCard
      icon="heart"
      tone="helped"
      title={t('status.found', { name: lostPet.name })}
      message={t('status.foundMessage')}
    />
  ) : (
    <StatusCard
      icon="archive"
      tone="neutral"
      title={t('status.closed')}
      message={t('report:status.deletion')}
    />
  );
}
