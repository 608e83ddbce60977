import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ChoiceRow } from '@/components/ui';

interface RulesConsentProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
  isInvalid: boolean;
}

export function RulesConsent({ isAccepted, onChange, isInvalid }: RulesConsentProps) {
  const { t } = useTranslation(['auth', 'account']);
  const navigation = useNavigation();
  return (
    <Card className={isInvalid ? 'border-emergency p-1' : 'p-1'}>
      <ChoiceRow
        role="checkbox"
        title={t('signUp.acceptRules')}
        isChecked={isAccepted}
        onPress={() => onChange(!isAccepted)}
        className="px-3"
      />
      <View className="flex-row flex-wrap border-t border-border">
        <Button
          variant="text"
          size="small"
          label={t('account:about.rules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Button
          variant="text"
          size="small"
          label={t('account:about.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Card>
  );
}
