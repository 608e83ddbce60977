import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, Icon, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { WHITE } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';
import { formatDistance } from '@/utils/format';
import { MAX_PROOF_DISTANCE_METERS } from '@/utils/help-proof';

import { PanelHeading } from './PanelHeading';

interface CapturePanelProps {
  step: 'capture' | 'checking' | 'sending';
  isCameraReady: boolean;
  onTakePhoto: () => void;
  onSkip: () => void;
}

export function CapturePanel({ step, isCameraReady, onTakePhoto, onSkip }: CapturePanelProps) {
  const { t } = useTranslation('helpProof');
  const isLargeText = useIsLargeText();
  const isBusy = step !== 'capture';
  const distance = formatDistance(MAX_PROOF_DISTANCE_METERS);

  const heading = (
    <PanelHeading title={t(`${step}.title`)} message={t(`${step}.message`, { distance })} />
  );
  const shutterButton = (
    <Touchable
      label={t('capture.shutter')}
      aria-busy={isBusy}
      disabled={isBusy || !isCameraReady}
      onPress={onTakePhoto}
      className={mergeClassNames(
        'h-20 w-20 self-center rounded-full border-[3px] border-accent p-1',
        !isCameraReady && 'opacity-40',
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-primary">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={WHITE} />
        ) : (
          <Icon name="camera" size={30} tone="white" />
        )}
      </View>
    </Touchable>
  );
  const skipButton = (
    <Button variant="text" label={t('capture.skip')} disabled={isBusy} onPress={onSkip} />
  );

  // With large text the shutter comes first, so that it is reachable without scrolling.
  if (isLargeText) {
    return (
      <>
        {shutterButton}
        {heading}
        {skipButton}
      </>
    );
  }
  return (
    <>
      {heading}
      <View className="flex-row items-center">
        <View className="flex-1" />
        {shutterButton}
        <View className="flex-1 items-end">{skipButton}</View>
      </View>
    </>
  );
}
