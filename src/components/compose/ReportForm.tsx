import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { EmergencyTag, NeedTag, SummaryCard } from '@/components/cards';
import { Card, IconCircle, ListRow } from '@/components/ui';
import { useDraftForm, type DraftForm } from '@/hooks/compose/useDraftForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_PHOTO_COUNT } from '@/services/draft.service';
import type { Report } from '@/types/api.types';
import { formatDistance } from '@/utils/format';
import { NEARBY_RADIUS_METERS } from '@/utils/map-items';

import { reportFieldsSchema, type ReportValues } from './form-schemas';
import { NearbyReports } from './NearbyReports';
import { PhotoPicker } from './PhotoPicker';
import { PinPicker } from './PinPicker';
import { ReportFields } from './ReportFields';
import { SteppedForm, type FormStep, type SubmitProps } from './SteppedForm';

/** Creates a report, or edits `report`. */
export function ReportForm({
  report,
  ...submitProps
}: SubmitProps<ReportValues> & { report?: Report }) {
  const { t } = useTranslation('compose');
  const { map } = useAdapters();
  const form = useDraftForm({
    draftKey: report ? `report_edit:${report.id}` : 'report',
    schema: reportFieldsSchema,
    initialValues: {
      need: report?.need,
      description: report?.description ?? '',
      is_emergency: report?.is_emergency ?? false,
    },
    record: report,
  });
  const { draft, fields, photos, pin, isEdit } = form;
  const { need = 'health', is_emergency: isEmergency } = draft.values;

  const steps: FormStep[] = [
    {
      kind: 'photos',
      title: t(isEdit ? 'photos.editTitle' : 'photos.title'),
      subtitle: t('photos.subtitle', { max: MAX_PHOTO_COUNT }),
      content: (
        <>
          <PhotoPicker photos={photos} isCompact={isEdit} />
          {!isEdit && <LostPetLink />}
        </>
      ),
    },
    {
      kind: 'fields',
      title: t('report.fieldsTitle'),
      content: <ReportFields control={fields.control} />,
    },
    {
      kind: 'location',
      title: t('report.locationTitle'),
      subtitle: map.isAvailable ? t('location.subtitle') : undefined,
      content: (
        <>
          <PinPicker pin={pin} variant={isEmergency ? 'emergency' : need} isCompact={isEdit} />
          {!isEdit && pin.position && <NearbyReports center={pin.position} />}
          {!isEdit && <ReportPreview form={form} />}
        </>
      ),
    },
  ];

  const title = t(isEdit ? 'report.editTitle' : 'report.title');
  return <SteppedForm form={form} title={title} steps={steps} {...submitProps} />;
}

function LostPetLink() {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  return (
    <Card className="mt-auto p-1">
      <ListRow
        hasChevron
        title={t('report.lostPetLink')}
        subtitle={t('report.lostPetLinkHint')}
        leading={<IconCircle icon="paw" tone="lost_pet" size={40} />}
        onPress={() => navigation.dispatch(StackActions.replace('NewLostPet'))}
      />
    </Card>
  );
}

function ReportPreview({ form }: { form: DraftForm<ReportValues> }) {
  const { t } = useTranslation('compose');
  const isOnline = useIsOnline();
  const { need, description = '', is_emergency: isEmergency } = form.draft.values;
  const distance = formatDistance(NEARBY_RADIUS_METERS);
  return (
    <SummaryCard
      photo={form.photos.items[0]?.source}
      tags={
        <>
          {isEmergency && <EmergencyTag />}
          {need && <NeedTag need={need} />}
        </>
      }
      tagLabels={[]}
      title={description}
      details={[isOnline ? t('report.previewHint', { distance }) : t('offlineHint')]}
    />
  );
}
