import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useCallPhone } from '@/hooks/useCallPhone';
import type { Hotline } from '@/types/api.types';

export function HotlineButton({ hotline, size }: { hotline: Hotline; size?: 'small' }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <Button
      variant="danger"
      size={size}
      icon="call"
      label={t('call.hotline', { phone: hotline.phone })}
      onPress={() => callPhone(hotline.phone)}
    />
  );
}
