import { MAX_NOTE_LENGTH } from '@kapualj/domain/reports';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReportAction } from '../../hooks/useReportAction';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FormTextField } from '../ui/FormTextField';

/** Lets the reporter say that a resolved fault is still there. */
export function ReopenForm({ reportId }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const { runAction, isPending, errorText } = useReportAction(reportId, 'reopen', () =>
    showToast(t('reports.reopen.done')),
  );

  if (!isExpanded) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('reports.reopen.label')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Card className="gap-3">
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="note"
        label={t('reports.reopen.note')}
        hint={t('reports.reopen.message')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <FieldError message={errorText} />
      <Button
        label={t('reports.reopen.submit')}
        isLoading={isPending}
        onPress={handleSubmit(runAction)}
      />
    </Card>
  );
}
