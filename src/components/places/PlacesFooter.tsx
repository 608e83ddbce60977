import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Text, Touchable } from '@/components/ui';
import { logUnexpectedError } from '@/utils/logger';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function PlacesFooter() {
  const { t } = useTranslation('places');
  const { links } = useAdapters();
  return (
    <View className="pb-2 pt-4">
      <Text variant="caption" tone="muted" className="text-center">
        {t('hoursNote')}
      </Text>
      <Touchable
        role="link"
        label={t('credit')}
        onPress={() => links.openUrl(OPENSTREETMAP_COPYRIGHT_URL).catch(logUnexpectedError)}
        className="min-h-11 justify-center rounded-control"
      >
        <Text variant="caption" tone="primary" className="text-center underline">
          {t('credit')}
        </Text>
      </Touchable>
    </View>
  );
}
