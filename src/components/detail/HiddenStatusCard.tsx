import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';

export function HiddenStatusCard() {
  const { t } = useTranslation('report');
  return (
    <StatusCard
      icon="eye-off"
      tone="emergency"
      title={t('status.hiddenTitle')}
      message={t('status.hiddenMessage')}
    />
  );
}
