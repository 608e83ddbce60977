import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import { formatCountdown } from '@/utils/format';

import { Text, type TextProps } from './Text';

interface CountdownProps extends TextProps {
  startsAt: string;
  endsAt: string;
  formatSentence: (time: string) => string;
}

/**
 * A sentence with the time left, such as "14:52". Its spoken label changes once a minute and is
 * never announced. It must not be nested in a `Text`, where a phone ignores the label.
 */
export function Countdown({ startsAt, endsAt, formatSentence, ...textProps }: CountdownProps) {
  const { t } = useTranslation();
  // The estimate of the server's time can be a few seconds before `startsAt`.
  const now = Math.max(useServerTime(1000), Date.parse(startsAt));
  const remainingMs = Math.max(0, Date.parse(endsAt) - now);
  const time = formatCountdown(remainingMs);
  const spokenTime = t('countdown.minutes', { count: Math.ceil(remainingMs / 60_000) });
  const [textBefore, textAfter] = formatSentence(time).split(time);

  return (
    <Text role="timer" aria-label={formatSentence(spokenTime)} {...textProps}>
      {textBefore}
      <Text
        variant={textProps.variant}
        className="font-bold"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {time}
      </Text>
      {textAfter}
    </Text>
  );
}
