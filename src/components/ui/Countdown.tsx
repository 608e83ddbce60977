import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import { formatCountdown } from '@/utils/format';

import { Text, type TextProps } from './Text';

/** Shows "14:52" until `endsAt`. Its spoken label changes once a minute and is never announced. */
export function Countdown({ endsAt, ...textProps }: TextProps & { endsAt: string }) {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, Date.parse(endsAt) - useServerTime(1000));
  return (
    <Text
      role="timer"
      aria-label={t('countdown.minutes', { count: Math.ceil(remainingMs / 60_000) })}
      variant="strong"
      style={{ fontVariant: ['tabular-nums'] }}
      {...textProps}
    >
      {formatCountdown(remainingMs)}
    </Text>
  );
}
