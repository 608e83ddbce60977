import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, Text, Touchable } from '@/components/ui';
import type { StreamState } from '@/hooks/useEventStream';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { shadows } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';

const STATUS_STYLES = {
  live: { dotClassName: 'bg-accent', tone: 'primary' },
  connecting: { dotClassName: 'bg-outline', tone: 'muted' },
  down: { dotClassName: 'bg-warning', tone: 'warning' },
  offline: { dotClassName: 'bg-warning', tone: 'warning' },
} as const;

interface CityPillProps {
  cityName: string | undefined;
  /** Null while there is no area to stream. */
  streamState: StreamState | null;
}

export function CityPill({ cityName, streamState }: CityPillProps) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const status = useIsOnline() ? streamState : 'offline';
  const isLargeText = useIsLargeText();
  const title = cityName ?? t('common:appName');

  return (
    <Touchable
      label={[title, status && t(`status.${status}`), t('changeCity')].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CityPicker')}
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2.5 rounded-[24px] border border-border bg-card py-0.5 pr-3.5',
        isLargeText ? 'pl-3.5' : 'pl-2',
      )}
      style={{ boxShadow: shadows.floating }}
    >
      {!isLargeText && <IconCircle isSolid icon="paw" size={28} />}
      <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="max-w-full">
          {title}
        </Text>
        {status && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <View
              className={mergeClassNames(
                'h-2 w-2 rounded-full',
                STATUS_STYLES[status].dotClassName,
              )}
            />
            <Text variant="tag" tone={STATUS_STYLES[status].tone}>
              {t(`status.${status}`)}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}
