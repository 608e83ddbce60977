import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ChoiceRow, FieldError } from '@/components/ui';

interface RulesConsentProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
  error: string | undefined;
}

export function RulesConsent({ isAccepted, onChange, error }: RulesConsentProps) {
  const { t } = useTranslation(['auth', 'account']);
  const navigation = useNavigation();
  return (
    <View className="gap-1.5">
      <Card className={error ? 'border-emergency p-1' : 'p-1'}>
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
      <FieldError message={error} />
    </View>
  );
}
