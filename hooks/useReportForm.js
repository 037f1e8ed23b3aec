import { zodResolver } from '@hookform/resolvers/zod';
import { isInsideBoundary } from '@kapualj/domain/geo';
import { reportInputSchema } from '@kapualj/domain/reports';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useReportQueue } from '../context/ReportQueueContext';
import { useServices } from '../context/ServicesContext';

const createFormSchema = (boundary) =>
  reportInputSchema.pick({ category: true, description: true }).extend({
    location: reportInputSchema
      .pick({ lat: true, lon: true })
      .nullable()
      .refine(Boolean, { message: 'location_required', abort: true })
      .refine((position) => isInsideBoundary(position, boundary), 'outside_district'),
  });

function getInitialValues({ drafts, queuedReports }, userId, refusedId) {
  const savedReports = refusedId ? queuedReports.filter(({ id }) => id === refusedId) : drafts;
  return {
    id: randomUUID(),
    category: null,
    photoNames: [],
    location: null,
    description: '',
    stepIndex: 0,
    isPickerOpen: false,
    ...savedReports.find((report) => report.userId === userId),
  };
}

/**
 * The form for the user's draft, or for their refused report `refusedId`. Every change is saved on
 * the device, with the step and whether the photo picker is open.
 */
export function useReportForm({ userId, boundary, refusedId }) {
  const { crashReporter } = useServices();
  const { reportStore } = useReportQueue();
  const [defaultValues] = useState(() =>
    getInitialValues(reportStore.getState(), userId, refusedId),
  );
  const form = useForm({ defaultValues, resolver: zodResolver(createFormSchema(boundary)) });
  const isClosedRef = useRef(false);

  async function saveValues() {
    // A late GPS fix or photo must not bring back a draft that has been sent or discarded.
    if (isClosedRef.current) return;
    const values = form.getValues();
    const saving = refusedId
      ? reportStore.saveRefusedReport(values)
      : reportStore.saveDraft(userId, values);
    await saving.catch(crashReporter.captureException);
  }

  const handleChange = useEffectEvent(saveValues);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  function closeForm(finalWrite) {
    isClosedRef.current = true;
    return finalWrite.catch((error) => {
      isClosedRef.current = false;
      throw error;
    });
  }

  return {
    form,
    saveValues,
    enqueueReport: () => closeForm(reportStore.enqueueReport(userId, form.getValues())),
    discardReport: () =>
      closeForm(
        refusedId ? reportStore.deleteQueuedReport(refusedId) : reportStore.deleteDraft(userId),
      ),
  };
}
