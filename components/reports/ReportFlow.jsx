import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { usePush } from '../../context/PushContext';
import { useAction } from '../../hooks/useAction';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReportForm } from '../../hooks/useReportForm';
import { useReportPhotos } from '../../hooks/useReportPhotos';
import { focusElement } from '../../utils/accessibility';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CategoryStep } from './CategoryStep';
import { DescriptionStep } from './DescriptionStep';
import { LocationStep } from './LocationStep';
import { PhotoStep } from './PhotoStep';
import { getDiscardDialog } from './report-labels';

const STEPS = ['category', 'photos', 'location', 'description'];

export function ReportFlow({ userId, district, refusedId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports' });
  const { showDialog } = useDialog();
  const { offerPushPermission } = usePush();
  const isOnline = useIsOnline();
  const reportForm = useReportForm({ userId, refusedId, boundary: district.boundary });
  const photos = useReportPhotos(reportForm);
  const { form, enqueueReport, discardReport } = reportForm;
  const { control } = form;
  const [stepIndex, photoNames] = useWatch({ control, name: ['stepIndex', 'photoNames'] });
  const step = STEPS[stepIndex];
  const headingRef = useRef(null);
  const scrollRef = useRef(null);

  const showNextStep = () => form.setValue('stepIndex', stepIndex + 1);
  const showPreviousStep = () => form.setValue('stepIndex', stepIndex - 1);
  useAndroidBackButton(showPreviousStep, stepIndex > 0);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    focusElement(headingRef.current);
  }, [stepIndex]);

  /** Resolves to whether `finalWrite` succeeded. If not, the form stays open with its values. */
  const leaveFlow = (finalWrite) =>
    finalWrite.then(
      () => {
        router.dismissTo('/reports');
        return true;
      },
      () => showToast(t('errors.save_failed'), { type: 'error' }),
    );

  async function completeFlow(finalWrite, message) {
    if (!(await leaveFlow(finalWrite))) return;
    notificationAsync(NotificationFeedbackType.Success);
    if (message) showToast(message);
    await offerPushPermission();
  }

  async function confirmDiscard() {
    if (await showDialog(getDiscardDialog())) await leaveFlow(discardReport());
  }

  const stepConfirmation = useAction(async () => {
    if (step === 'description') {
      await form.handleSubmit(() =>
        completeFlow(enqueueReport(), !isOnline && t('savedOffline')),
      )();
    } else if (await (step === 'photos' ? photos.confirmPhotos() : form.trigger('location'))) {
      showNextStep();
    } else {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  });

  const progress = t('flow.progress', { step: stepIndex + 1, stepCount: STEPS.length });
  const nextLabel = t(
    step === 'photos' && photoNames.length === 0 ? 'flow.skipPhotos' : 'flow.next',
  );
  const laterStepProps = stepIndex > 0 && {
    onBack: showPreviousStep,
    actions: (
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('discard.label')}
        onPress={confirmDiscard}
      />
    ),
    footer: (
      <Button
        label={step === 'description' ? t('flow.submit') : nextLabel}
        isLoading={stepConfirmation.isPending}
        isDisabled={photos.isBusy}
        onPress={stepConfirmation.runAction}
      />
    ),
  };

  return (
    <Screen
      eyebrow={progress}
      title={t(refusedId ? 'flow.editTitle' : 'flow.title')}
      scrollRef={scrollRef}
      {...laterStepProps}
    >
      <ProgressBar label={progress} value={stepIndex + 1} max={STEPS.length} />
      <Text ref={headingRef} isHeading variant="title" className="mt-1 web:outline-none">
        {t(`flow.questions.${step}`)}
      </Text>
      {step === 'category' && <CategoryStep control={control} onComplete={showNextStep} />}
      {step === 'photos' && <PhotoStep photoNames={photoNames} {...photos} />}
      {step === 'location' && (
        <LocationStep
          control={control}
          district={district}
          onFollowed={() => completeFlow(discardReport(), t('nearby.followedToast'))}
        />
      )}
      {step === 'description' && <DescriptionStep control={control} />}
    </Screen>
  );
}
