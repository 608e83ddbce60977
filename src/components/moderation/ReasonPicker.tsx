import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ChoiceRow, FieldError } from '@/components/ui';
import { FLAG_REASONS, type FlagReason } from '@/utils/flags';

interface ReasonPickerProps {
  value: FlagReason | undefined;
  error: string | undefined;
  onChange: (reason: FlagReason) => void;
}

export function ReasonPicker({ value, error, onChange }: ReasonPickerProps) {
  const { t } = useTranslation('safety');
  return (
    <View className="gap-2">
      <FieldError message={error} />
      <Card role="radiogroup" aria-label={t('flag.reason')} className="p-1">
        {FLAG_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`reasons.${reason}.name`)}
            subtitle={t(`reasons.${reason}.hint`)}
            isChecked={reason === value}
            onPress={() => onChange(reason)}
            className={reason === value ? 'bg-primary-soft' : undefined}
          />
        ))}
      </Card>
    </View>
  );
}
