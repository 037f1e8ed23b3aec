import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnansweredSurveys } from '../../hooks/useSurveys';
import { MenuRow } from '../ui/MenuRow';

export function SurveysMenuRow() {
  const { t } = useTranslation();
  const { isEnabled, surveys } = useUnansweredSurveys();
  if (!isEnabled) return null;
  return (
    <MenuRow
      icon="stats-chart"
      tone="success"
      label={t('surveys.menuLabel')}
      badge={surveys.length > 0 ? t('surveys.openCount', { number: surveys.length }) : undefined}
      onPress={() => router.navigate('/surveys')}
    />
  );
}
