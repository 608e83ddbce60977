import { useTranslation } from 'react-i18next';
import { HotlineButton } from '@/components/cards/HotlineButton';
import { Banner } from '@/components/ui';
import { useCachedHotline } from '@/hooks/useCachedHotline';

export function UnsentEmergencyBanner() {
  const { t } = useTranslation('outbox');
  const hotline = useCachedHotline();

  return (
    <Banner
      tone="emergency"
      icon="alert-circle"
      title={t('emergency.title')}
      message={t(hotline ? 'emergency.message' : 'emergency.messageWithoutHotline')}
    >
      {hotline && <HotlineButton hotline={hotline} size="small" />}
    </Banner>
  );
}
