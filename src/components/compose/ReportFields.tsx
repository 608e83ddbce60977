import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField, IconCircle, SwitchRow } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';
import { TEXT_LIMITS } from '@/utils/text';

import type { ReportValues } from './form-schemas';
import { NeedPicker } from './NeedPicker';

export function ReportFields({ control }: { control: Control<ReportValues> }) {
  const { t } = useTranslation(['compose', 'common']);
  const isLargeText = useIsLargeText();
  const need = useController({ control, name: 'need' });
  const { field: emergency } = useController({ control, name: 'is_emergency' });

  return (
    <>
      <NeedPicker
        value={need.field.value}
        error={need.fieldState.error?.message}
        onChange={need.field.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('description')}
        placeholder={t('report.descriptionPlaceholder')}
        maxCharacters={TEXT_LIMITS.description.max}
        multiline
      />
      <SwitchRow
        title={t('common:emergency')}
        subtitle={t('report.emergencyHint')}
        leading={<IconCircle icon="alert-circle" tone="emergency" />}
        switchTone="emergency"
        value={emergency.value}
        onValueChange={emergency.onChange}
        className={mergeClassNames(
          'rounded-card border-2 py-3',
          isLargeText && 'gap-1 px-1.5',
          emergency.value ? 'border-emergency bg-emergency-soft/50' : 'border-border bg-card',
        )}
      />
      {emergency.value && <Banner isAlert message={t('report.emergencyReminder')} />}
    </>
  );
}
