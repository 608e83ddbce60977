import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { NEED_ICONS } from '@/components/cards';
import { FieldError, Icon, IconCircle, Text, Touchable } from '@/components/ui';
import { useIsLargestText, useIsLargeText } from '@/hooks/useIsLargeText';
import { NEED_TYPES } from '@/stores/stored.schemas';
import { useTheme } from '@/theme';
import type { Need } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { playHaptic } from '@/utils/feedback';

/** Below this width at text scale 1, a third of the row is too narrow for the longest label. */
const MIN_EQUAL_TILES_WIDTH = 375;

interface NeedPickerProps {
  value: Need | undefined;
  error: string | undefined;
  onChange: (need: Need) => void;
}

export function NeedPicker({ value, error, onChange }: NeedPickerProps) {
  const { t } = useTranslation(['compose', 'common']);
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isLargestText = useIsLargestText();
  const { width, fontScale } = useWindowDimensions();
  const tileWidthClassName = width / fontScale < MIN_EQUAL_TILES_WIDTH ? 'grow' : 'flex-1';

  function selectNeed(need: Need): void {
    playHaptic('selection');
    onChange(need);
  }

  return (
    <View className="gap-2">
      <View
        role="radiogroup"
        aria-label={t('report.need')}
        className={mergeClassNames('gap-2.5', !isLargeText && 'flex-row flex-wrap')}
      >
        {NEED_TYPES.map((need) => {
          const isSelected = need === value;
          return (
            <Touchable
              key={need}
              role="radio"
              aria-checked={isSelected}
              label={t(`common:need.${need}`)}
              onPress={() => selectNeed(need)}
              className={mergeClassNames(
                'items-center gap-2 rounded-card border-2',
                isLargeText ? 'flex-row p-3' : 'min-w-[72px] px-0.5 py-3',
                !isLargeText && tileWidthClassName,
              )}
              style={{
                borderColor: isSelected ? tones[need].text : colors.border,
                backgroundColor: isSelected ? tones[need].soft : colors.card,
              }}
            >
              {!isLargestText && (
                <IconCircle icon={NEED_ICONS[need]} tone={need} size={48} isSolid={isSelected} />
              )}
              <Text variant="label" className={isLargeText ? 'flex-1' : 'max-w-full text-center'}>
                {t(`common:need.${need}`)}
              </Text>
              {isSelected && (
                <View className="absolute right-1 top-1">
                  <Icon name="checkmark-circle" size={16} tone={need} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
