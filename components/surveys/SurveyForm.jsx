import { hasAnswerValue } from '@kapualj/domain/survey-answers';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSurveyForm } from '../../hooks/useSurveyForm';
import { getErrorMessage } from '../../utils/error-message';
import { formatSurveyDeadline } from '../../utils/format-survey';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { QuestionField } from './QuestionField';
import { SurveyIntroduction } from './SurveyIntroduction';

function AnswerProgress({ control, questions }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const answered = questions.filter(({ id }) => hasAnswerValue(values[id])).length;
  const label = t('surveys.progress', { answered, total: questions.length });
  return (
    <View className="gap-1">
      <ProgressBar label={label} value={answered} max={questions.length} />
      <Text aria-hidden variant="caption">
        {label}
      </Text>
    </View>
  );
}

function SubmitButton({ submission }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  return (
    <Button
      label={t(isSignedIn ? 'surveys.submit' : 'common.signIn')}
      isDisabled={!isOnline}
      isLoading={submission.isPending}
      onPress={() => (isSignedIn ? submission.runAction() : router.navigate('/sign-in'))}
    />
  );
}

function SubmitNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  if (!isOnline) return <Banner icon="cloud-offline" message={t('surveys.offline')} />;
  return !isSignedIn && <Banner tone="accent" message={t('surveys.signInFirst')} />;
}

export function SurveyForm({ resource, onSubmitted }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const scrollRef = useRef(null);
  const survey = resource.data;
  const { control, isLoading, saveDraft, submission } = useSurveyForm(resource, onSubmitted);

  // With large text, a notice in the footer would leave no room for the questions.
  const footer = (
    <>
      {submission.error && (
        <Banner tone="danger" message={getErrorMessage(submission.error, 'surveys')} />
      )}
      {!isLargeText && <SubmitNotice />}
      <SubmitButton submission={submission} />
    </>
  );

  return (
    <Screen
      eyebrow={formatSurveyDeadline(survey)}
      title={t('surveys.detailTitle')}
      scrollRef={scrollRef}
      footer={!isLoading && footer}
    >
      {isLargeText && <SubmitNotice />}
      <SurveyIntroduction title={survey.title} description={survey.description} />
      {isLoading ? (
        <Skeleton />
      ) : (
        <>
          <AnswerProgress control={control} questions={survey.questions} />
          {survey.questions.map((question, index) => (
            <QuestionField
              key={question.id}
              control={control}
              question={question}
              number={index + 1}
              scrollRef={scrollRef}
              onChange={saveDraft}
            />
          ))}
          <Banner tone="muted" icon="lock-closed" message={t('surveys.anonymous')} />
        </>
      )}
    </Screen>
  );
}
