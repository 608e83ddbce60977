import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBarButton } from '@/components/detail/ActionBarButton';
import { BottomBar } from '@/components/layout';
import { ButtonRow } from '@/components/ui';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import type { ReportCard } from '@/types/api.types';

export function VolunteerActionBar({
  report,
  canClaim,
}: {
  report: ReportCard;
  canClaim: boolean;
}) {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  return (
    <BottomBar>
      <ButtonRow>
        <ActionBarButton
          variant="outline"
          icon="navigate"
          label={t('common:actions.directions')}
          onPress={() => openDirections(report)}
        />
        {canClaim && (
          <ActionBarButton
            icon="checkmark-circle"
            label={t('iHelped')}
            onPress={() => navigation.navigate('HelpProof', { reportId: report.id })}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
