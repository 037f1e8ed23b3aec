import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnansweredSurveys } from '../../hooks/useSurveys';
import { Banner } from '../ui/Banner';

/** Points to the unanswered survey that closes first. */
export function SurveyPrompt() {
  const { t } = useTranslation();
  const survey = useUnansweredSurveys().surveys.at(-1);
  if (!survey) return null;
  return (
    <Banner
      tone="success"
      icon="stats-chart"
      title={survey.title}
      message={t('surveys.prompt')}
      onPress={() => router.navigate(`/surveys/${survey.id}`)}
    />
  );
}
