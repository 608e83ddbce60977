import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '@/components/ui';
import { useLocateUser } from '@/hooks/map/useLocateUser';
import { usePreferences } from '@/stores/preferences.store';

function useLocateButton() {
  const { t } = useTranslation('places');
  // The list reads the new position from the location store, so the callback has nothing to do.
  const { locateUser, isLocating } = useLocateUser(() => undefined);
  return {
    icon: 'locate',
    label: t('noLocation.useLocation'),
    isLoading: isLocating,
    onPress: locateUser,
  } as const;
}

/** Replaces the list when there is no position, no city and no stored list. */
export function MissingLocationState() {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const locateButton = useLocateButton();
  return (
    <EmptyState
      icon="location"
      title={t('noLocation.title')}
      message={t('noLocation.message')}
      action={{ ...locateButton, variant: 'primary' }}
    >
      <Button
        variant="text"
        label={t('noLocation.chooseCity')}
        onPress={() => navigation.navigate('CityPicker')}
      />
    </EmptyState>
  );
}

/** Says what the distances are measured from while the device has no position. */
export function MissingLocationBanner() {
  const { t } = useTranslation('places');
  const { city } = usePreferences();
  const locateButton = useLocateButton();
  return (
    <Banner
      tone="neutral"
      icon="location"
      message={city ? t('fromCity', { city: city.name }) : t('fromLastPosition')}
    >
      <Button size="small" variant="outline" className="bg-card" {...locateButton} />
    </Banner>
  );
}
