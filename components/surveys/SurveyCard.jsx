import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSurveyDeadline } from '../../utils/format-survey';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BADGE_STYLES = {
  unanswered: { icon: 'create', tone: 'accent' },
  answered: { icon: 'checkmark-circle', tone: 'success' },
  results: { icon: 'stats-chart', tone: 'purple' },
  closed: { icon: 'hourglass', tone: 'muted' },
};

function getBadgeName({ status, isAnswered, results }) {
  if (status === 'closed') return results ? 'results' : 'closed';
  return isAnswered ? 'answered' : 'unanswered';
}

export function SurveyCard({ survey }) {
  const { t } = useTranslation();
  const badgeName = getBadgeName(survey);
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/surveys/${survey.id}`)}
    >
      <View className="flex-1 gap-2">
        <View className="gap-0.5">
          <Text variant="heading">{survey.title}</Text>
          <Text variant="caption">{formatSurveyDeadline(survey)}</Text>
        </View>
        <Badge
          label={t(`surveys.badges.${badgeName}`, { number: survey.questions.length })}
          {...BADGE_STYLES[badgeName]}
        />
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Card>
  );
}
