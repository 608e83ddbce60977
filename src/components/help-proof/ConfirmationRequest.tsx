import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorBanner, Text } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import type { ClaimMutation } from '@/hooks/help-proof/useHelpClaim';
import type { HelpClaim } from '@/types/api.types';

export interface ConfirmationRequestProps {
  ownerName: string;
  storedClaim: HelpClaim | undefined;
  claimMutation: ClaimMutation;
  /** The way back to a photo. */
  photoAction: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  isRequestPreferred?: boolean;
}

/** The two ways forward without a verified photo. A report takes one request per helper. */
export function ConfirmationRequest(props: ConfirmationRequestProps) {
  const { ownerName, storedClaim, claimMutation, photoAction, isRequestPreferred } = props;
  const { t } = useTranslation('helpProof');
  const state = storedClaim?.state;
  const hintKey = state === 'pending' || state === 'expired' ? state : 'available';
  const canRequest = hintKey === 'available';
  const isRequestPrimary = canRequest && isRequestPreferred;

  const photoButton = (
    <Button
      {...photoAction}
      variant={isRequestPrimary ? 'outline' : 'primary'}
      disabled={claimMutation.isPending}
    />
  );
  return (
    <View className="mt-1 gap-2.5">
      <ErrorBanner error={claimMutation.error} />
      {!isRequestPrimary && photoButton}
      {canRequest && (
        <Button
          variant={isRequestPrimary ? 'primary' : 'outline'}
          icon="chatbubble-ellipses-outline"
          label={t('request.action')}
          isLoading={claimMutation.isPending}
          onPress={() => claimMutation.mutate('owner_request')}
        />
      )}
      {isRequestPrimary && photoButton}
      <Text variant="caption" tone="muted" className="text-center">
        {t(`request.${hintKey}`, { name: ownerName })}
      </Text>
    </View>
  );
}
