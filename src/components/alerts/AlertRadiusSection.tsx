import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, SegmentedControl, Text } from '@/components/ui';
import { isLocationOff, useLocationStore } from '@/stores/location.store';
import { ALERT_RADII_METERS, updatePreferences, usePreferences } from '@/stores/preferences.store';
import { formatDistance } from '@/utils/format';

export function AlertRadiusSection() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { alertRadiusMeters, city } = usePreferences();
  const needsCity = useLocationStore(isLocationOff);

  return (
    <View className="gap-2">
      <Text role="heading" variant="subheading">
        {t('alerts.radius')}
      </Text>
      <SegmentedControl
        label={t('alerts.radius')}
        options={ALERT_RADII_METERS.map((value) => ({ value, label: formatDistance(value) }))}
        value={alertRadiusMeters}
        onValueChange={(value) => updatePreferences({ alertRadiusMeters: value })}
      />
      {needsCity && (
        <Card className="p-1">
          <ListRow
            hasChevron
            icon="business-outline"
            title={city ? t('alerts.aroundCity', { city: city.name }) : t('alerts.chooseCity')}
            subtitle={t(city ? 'alerts.aroundCityHint' : 'alerts.chooseCityHint')}
            onPress={() => navigation.navigate('CityPicker')}
          />
        </Card>
      )}
    </View>
  );
}
