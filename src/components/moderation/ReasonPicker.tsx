import { useTranslation } from 'react-i18next';

import { Card, ChoiceRow } from '@/components/ui';
import { FLAG_REASONS, type FlagReason } from '@/utils/flags';

interface ReasonPickerProps {
  value: FlagReason | undefined;
  isInvalid: boolean;
  onChange: (reason: FlagReason) => void;
}

export function ReasonPicker({ value, isInvalid, onChange }: ReasonPickerProps) {
  const { t } = useTranslation('safety');
  return (
    <Card
      role="radiogroup"
      aria-label={t('flag.reason')}
      className={isInvalid ? 'border-emergency p-1' : 'p-1'}
    >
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
  );
}
