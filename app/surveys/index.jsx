import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SurveyCard } from '../../components/surveys/SurveyCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSurveyList } from '../../hooks/useSurveys';

export default function SurveysScreen() {
  const { t } = useTranslation();
  const resource = useSurveyList();

  // The server lists the open surveys before the closed ones.
  const renderSurvey = (survey, index) => (
    <View className="gap-2.5">
      {survey.status !== resource.items[index - 1]?.status && (
        <SectionHeading>{t(`surveys.sections.${survey.status}`)}</SectionHeading>
      )}
      <SurveyCard survey={survey} />
    </View>
  );

  return (
    <ListScreen
      eyebrow={t('surveys.eyebrow')}
      title={t('surveys.listTitle')}
      resource={resource}
      renderItem={renderSurvey}
      empty={
        <EmptyState
          icon="stats-chart"
          title={t('surveys.empty.title')}
          message={t('surveys.empty.message')}
        />
      }
    />
  );
}
