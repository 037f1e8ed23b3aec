import { MAX_DESCRIPTION_LENGTH, REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { InfoRow } from '../ui/InfoRow';
import { getReportErrorText } from './report-labels';
import { CATEGORY_STYLES } from './report-styles';

export function DescriptionStep({ control }) {
  const { t } = useTranslation();
  const { category, photoNames, location, description } = useWatch({ control });
  const { errors } = useFormState({ control });
  const counter = { length: [...description.trim()].length, maxLength: MAX_DESCRIPTION_LENGTH };
  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('reports.description.label')}
        placeholder={t('reports.description.placeholder')}
        hint={t('reports.description.counter', counter)}
        errorMessage={getReportErrorText(errors.description?.message)}
      />
      <Card className="gap-3">
        <InfoRow
          {...CATEGORY_STYLES[category]}
          title={REPORT_CATEGORY_LABELS[category]}
          subtitle={t('reports.photos.count', { count: photoNames.length })}
        />
        <InfoRow
          icon="location"
          tone="success"
          title={location.address ?? t('reports.location.unnamed')}
        />
      </Card>
    </>
  );
}
