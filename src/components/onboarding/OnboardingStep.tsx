import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { drawNeighborhood, NEIGHBORHOOD_SIZE } from '@/components/artwork/neighborhood-svg';
import { SvgBackdrop } from '@/components/artwork/SvgBackdrop';
import { BottomBar, ScrollScreen } from '@/components/layout';
import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme';

const STEP_COUNT = 2;

interface OnboardingStepProps {
  step: number;
  title: string;
  message: string;
  /** Drawn over the bottom of the illustration. */
  overlay?: ReactNode;
  actions: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  message,
  overlay,
  actions,
  children,
}: OnboardingStepProps) {
  const { t } = useTranslation('onboarding');
  const theme = useTheme();
  // Pinned buttons would cover the explanation that the user should read first.
  const hasInlineActions = useIsLargeText();
  const stepLabel = t('step', { step, total: STEP_COUNT });
  useAnnouncement(`${stepLabel}. ${title}`);

  return (
    <ScrollScreen
      footer={!hasInlineActions && <BottomBar className="gap-1 border-t-0">{actions}</BottomBar>}
      contentClassName="gap-4 pb-2 pt-4"
    >
      <View
        aria-hidden
        className="max-h-[390px] min-h-[140px] grow justify-end overflow-hidden rounded-sheet p-3"
        style={{ backgroundColor: theme.map.land }}
      >
        <SvgBackdrop markup={drawNeighborhood(theme)} size={NEIGHBORHOOD_SIZE} />
        {overlay}
      </View>
      <View className="gap-1.5 px-2">
        <Text variant="label" tone="primary" className="text-center">
          {stepLabel}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      {hasInlineActions && <View className="gap-1">{actions}</View>}
    </ScrollScreen>
  );
}
