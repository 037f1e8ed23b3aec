import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SurveyForm } from '../../components/surveys/SurveyForm';
import { SurveyOutcome } from '../../components/surveys/SurveyOutcome';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useSurvey } from '../../hooks/useSurveys';
import { announceMessage } from '../../utils/accessibility';
import { formatSurveyDeadline } from '../../utils/format-survey';

export default function SurveyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const resource = useSurvey(id);
  const survey = resource.data;
  const [submittedId, setSubmittedId] = useState(null);

  function handleSubmitted() {
    setSubmittedId(id);
    announceMessage(t('surveys.outcomes.submitted.title'));
  }

  if (survey?.status === 'open' && !survey.isAnswered) {
    return <SurveyForm key={survey.id} resource={resource} onSubmitted={handleSubmitted} />;
  }
  return (
    <Screen
      eyebrow={survey ? formatSurveyDeadline(survey) : t('surveys.eyebrow')}
      title={t('surveys.detailTitle')}
      resource={resource}
    >
      <ResourceView resource={resource} feature="surveys">
        {() => <SurveyOutcome survey={survey} isJustSubmitted={submittedId === id} />}
      </ResourceView>
    </Screen>
  );
}
