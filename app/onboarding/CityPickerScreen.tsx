import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, ScrollScreen } from '@/components/layout';
import { CityList } from '@/components/onboarding/CityList';
import { Banner, Button, TextField } from '@/components/ui';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { updatePreferences, usePreferences } from '@/stores/preferences.store';
import type { City } from '@/types/api.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { normalizeText } from '@/utils/text';

const MAX_SEARCH_LENGTH = 100;

export function CityPickerScreen({ navigation }: RootScreenProps<'CityPicker'>) {
  const { t } = useTranslation('onboarding');
  const { city: currentCity, onboardingStep } = usePreferences();
  const { isGranted } = useLocationPermission();
  const position = useCurrentPosition();
  // Captured once, so that the list does not reload with each new fix.
  const [origin] = useState(position ?? currentCity);
  const [searchText, setSearchText] = useState('');
  const isOnboarding = onboardingStep !== 'done';

  function leavePicker(): void {
    if (isOnboarding) updatePreferences({ onboardingStep: 'notifications' });
    else navigation.goBack();
  }

  function selectCity({ name, lat, lng }: City): void {
    updatePreferences({ city: { name, lat, lng } });
    leavePicker();
  }

  return (
    <ScrollScreen header={<Header title={t('city.title')} />}>
      <TextField
        label={t('city.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={origin === null}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
      />
      {!isGranted && !searchText && <Banner tone="primary" message={t('city.withoutLocation')} />}
      <CityList searchText={normalizeText(searchText)} origin={origin} onSelect={selectCity} />
      {isOnboarding && (
        <Button variant="text" label={t('city.skip')} onPress={leavePicker} className="mt-auto" />
      )}
    </ScrollScreen>
  );
}
