import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SupportContact } from '@/components/account/SupportContact';
import { Logo } from '@/components/artwork/Logo';
import { Header, ScrollScreen } from '@/components/layout';
import { Banner, Card, ListRow, Text } from '@/components/ui';
import type { RootScreenProps } from '@/types/navigation.types';

const CREDITS = ['places', 'cities', 'map', 'design'] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen header={<Header title={t('about.title')} />} contentClassName="gap-3">
      <View className="items-center pb-2 pt-1">
        <Logo size={68} />
        <Text variant="heading" className="mt-2.5 max-w-full text-center">
          {t('auth:tagline')}
        </Text>
        {version !== undefined && (
          <Text variant="caption" tone="muted">
            {t('about.version', { version })}
          </Text>
        )}
      </View>
      <Banner message={t('common:disclaimer')} />
      <Card className="p-1">
        <ListRow
          hasChevron
          icon="people-outline"
          title={t('about.rules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          hasChevron
          icon="lock-closed-outline"
          title={t('about.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <SupportContact />
      <Text role="heading" variant="subheading" className="mt-2">
        {t('credits.title')}
      </Text>
      <Card className="gap-3">
        {CREDITS.map((credit) => (
          <View key={credit}>
            <Text variant="label">{t(`credits.${credit}.subject`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`credits.${credit}.source`)}
            </Text>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}
