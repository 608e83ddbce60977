import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEED_ICONS } from '@/components/cards';
import { Card, ChoiceRow, IconCircle, Text } from '@/components/ui';
import { updatePreferences, usePreferences } from '@/stores/preferences.store';
import { NEED_TYPES } from '@/stores/stored.schemas';
import type { Need } from '@/types/api.types';

export function AlertTypesSection() {
  const { t } = useTranslation(['notifications', 'common']);
  const { alertNeedTypes, lostPetAlertsOn } = usePreferences();

  function toggleNeed(need: Need) {
    updatePreferences({
      alertNeedTypes: alertNeedTypes.includes(need)
        ? alertNeedTypes.filter((selectedNeed) => selectedNeed !== need)
        : [...alertNeedTypes, need],
    });
  }

  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="subheading">
          {t('alerts.types')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('alerts.emergencyNote')}
        </Text>
      </View>
      <Card className="p-1">
        {NEED_TYPES.map((need) => (
          <ChoiceRow
            key={need}
            role="checkbox"
            title={t(`common:need.${need}`)}
            leading={<IconCircle icon={NEED_ICONS[need]} tone={need} size={36} />}
            isChecked={alertNeedTypes.includes(need)}
            onPress={() => toggleNeed(need)}
          />
        ))}
        <ChoiceRow
          role="checkbox"
          title={t('alerts.lostPets')}
          leading={<IconCircle icon="paw" tone="lost_pet" size={36} />}
          isChecked={lostPetAlertsOn}
          onPress={() => updatePreferences({ lostPetAlertsOn: !lostPetAlertsOn })}
        />
      </Card>
    </View>
  );
}
