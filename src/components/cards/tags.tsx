import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import type { Tone } from '@/theme';
import type { LostPetCard, Need, ReportCard } from '@/types/api.types';
import type { IconName } from '@/types/icon.types';

type Status = ReportCard['status'] | LostPetCard['status'] | 'found';

export const NEED_ICONS: Record<Need, IconName> = {
  health: 'medkit',
  food_water: 'bowl',
  adoption: 'home',
};

const STATUS_STYLES: Partial<Record<Status, { tone: Tone; icon: IconName }>> = {
  helped: { tone: 'helped', icon: 'checkmark' },
  found: { tone: 'helped', icon: 'heart' },
  hidden: { tone: 'emergency', icon: 'eye-off' },
};

export function NeedTag({ need }: { need: Need }) {
  const { t } = useTranslation();
  return <Tag tone={need} icon={NEED_ICONS[need]} label={t(`need.${need}`)} />;
}

export function EmergencyTag() {
  const { t } = useTranslation();
  return <Tag isSolid tone="emergency" icon="alert-circle" label={t('emergency')} />;
}

export function LostPetTag() {
  const { t } = useTranslation();
  return <Tag tone="lost_pet" icon="paw" label={t('lostPet')} />;
}

/** `label` replaces the status's name, such as to add the time left. */
export function StatusTag({ status, label }: { status: Status; label?: string }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]} label={label ?? t(`status.${status}`)} />;
}
