import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../utils/navigation';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { SurveyIntroduction } from './SurveyIntroduction';
import { SurveyResults } from './SurveyResults';

const STATE_STYLES = {
  submitted: { icon: 'heart', tone: 'success' },
  answered: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'hourglass', tone: 'muted' },
};

/** A survey that the user can no longer answer. */
export function SurveyOutcome({ survey, isJustSubmitted }) {
  const { t } = useTranslation();
  const earlierState = survey.status === 'closed' ? 'closed' : 'answered';
  const state = isJustSubmitted ? 'submitted' : earlierState;
  return (
    <>
      <SurveyIntroduction title={survey.title} description={survey.results && survey.description} />
      {state === 'closed' && survey.isAnswered && (
        <Badge label={t('surveys.badges.answered')} {...STATE_STYLES.answered} />
      )}
      {survey.results ? (
        <SurveyResults survey={survey} />
      ) : (
        <EmptyState
          {...STATE_STYLES[state]}
          title={t(`surveys.outcomes.${state}.title`)}
          message={t(`surveys.outcomes.${state}.message`)}
          action={{ label: t('common.ok'), onPress: navigateBack }}
        />
      )}
    </>
  );
}
