import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar, PageTitle, ScrollScreen } from '@/components/layout';
import { Button, ButtonRow, ErrorBanner, FieldError, Text } from '@/components/ui';
import type { DraftForm, DraftValues } from '@/hooks/compose/useDraftForm';
import { useFormSteps, type StepKind } from '@/hooks/compose/useFormSteps';
import { useLeaveGuard } from '@/hooks/compose/useLeaveGuard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Coordinate } from '@/types/geo.types';

import { FormHeader } from './FormHeader';
import { ResumedDraftBanner } from './ResumedDraftBanner';

export interface FormStep {
  kind: StepKind;
  title: string;
  subtitle?: string;
  content: ReactNode;
}

export interface SubmitProps<Values> {
  onSubmit: (payload: Values & Coordinate) => void;
  isSubmitting?: boolean;
  submitError?: unknown;
}

interface SteppedFormProps<Values extends DraftValues> extends SubmitProps<Values> {
  form: DraftForm<Values>;
  title: string;
  steps: FormStep[];
}

/** Shows one step at a time for a new item, and all steps on one page for an edit. */
export function SteppedForm<Values extends DraftValues>({
  form,
  title,
  steps,
  onSubmit,
  isSubmitting = false,
  submitError,
}: SteppedFormProps<Values>) {
  const { t } = useTranslation(['compose', 'common']);
  const { isEdit } = form;
  const stepKinds = steps.map((step) => step.kind);
  const { stepIndex, isPreparing, missingInput, showPreviousStep, showNextStep, submitForm } =
    useFormSteps(form, stepKinds, onSubmit);
  const currentStep = isEdit ? undefined : steps[stepIndex];
  const progress = currentStep && { number: stepIndex + 1, total: steps.length };
  const isLastStep = isEdit || stepIndex === steps.length - 1;

  useLeaveGuard(form, stepIndex > 0 ? showPreviousStep : null);
  useAnnouncement(progress && `${t('step', progress)}. ${currentStep.title}`);

  const footer = (
    <BottomBar>
      <ErrorBanner error={submitError} />
      <FieldError message={missingInput ? t(`missing.${missingInput}`) : undefined} />
      <ButtonRow>
        {stepIndex > 0 && (
          <Button variant="outline" label={t('common:actions.back')} onPress={showPreviousStep} />
        )}
        {isLastStep ? (
          <Button
            icon={isEdit ? undefined : 'paper-plane'}
            label={t(isEdit ? 'common:actions.save' : 'common:actions.send')}
            isLoading={isPreparing || isSubmitting}
            disabled={isEdit && !form.hasChanges()}
            onPress={submitForm}
          />
        ) : (
          <Button label={t('common:actions.next')} onPress={showNextStep} />
        )}
      </ButtonRow>
    </BottomBar>
  );

  // The key resets the scroll position on each step.
  return (
    <ScrollScreen
      key={stepIndex}
      header={<FormHeader title={title} progress={progress} />}
      footer={footer}
      contentClassName="gap-3.5 pb-4 pt-3"
    >
      {form.showsResumeNotice && <ResumedDraftBanner draftKey={form.draftKey} />}
      {currentStep ? (
        <>
          <PageTitle title={currentStep.title} subtitle={currentStep.subtitle} />
          {currentStep.content}
        </>
      ) : (
        steps.map((step) => <FormSection key={step.kind} step={step} />)
      )}
    </ScrollScreen>
  );
}

function FormSection({ step }: { step: FormStep }) {
  return (
    <View className="gap-3.5 pb-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {step.title}
        </Text>
        {step.subtitle !== undefined && <Text tone="muted">{step.subtitle}</Text>}
      </View>
      {step.content}
    </View>
  );
}
