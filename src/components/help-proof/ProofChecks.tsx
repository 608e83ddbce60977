import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';
import { formatDistance } from '@/utils/format';
import { MAX_PROOF_DISTANCE_METERS, type HelpProof } from '@/utils/help-proof';

import { PanelHeading } from './PanelHeading';

/** A heading and the result of each check. The failed ones are announced with `title`. */
export function ProofChecks({ title, proof }: { title: string; proof: HelpProof }) {
  const { t } = useTranslation('helpProof');
  const isLargeText = useIsLargeText();
  const { animal, location } = proof;
  const distances = {
    distance: 'distanceMeters' in location ? formatDistance(location.distanceMeters) : '',
    limit: formatDistance(MAX_PROOF_DISTANCE_METERS),
  };
  const checks = [
    {
      hasPassed: animal.result === 'passed',
      title: t(`animal.${animal.result}.title`),
      message: t(`animal.${animal.result}.message`),
    },
    {
      hasPassed: location.result === 'passed',
      title: t(`location.${location.result}.title`),
      message: t(`location.${location.result}.message`, distances),
    },
  ];
  const failures = checks.filter((check) => !check.hasPassed).map((check) => check.title);

  return (
    <>
      <PanelHeading title={title} announcement={[title, ...failures].join('. ')} />
      {checks.map((check) => (
        <View
          key={check.title}
          className={mergeClassNames(isLargeText ? 'gap-1' : 'flex-row items-center gap-3')}
        >
          <IconCircle
            size={40}
            icon={check.hasPassed ? 'checkmark' : 'close'}
            tone={check.hasPassed ? 'helped' : 'emergency'}
          />
          <View className="shrink">
            <Text variant="strong">{check.title}</Text>
            <Text variant="caption" tone="muted">
              {check.message}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}
