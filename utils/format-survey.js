import { formatDate, formatDateTime, formatTime } from '@kapualj/domain/format';
import { getLastOpenInstant } from '@kapualj/domain/surveys';
import { i18n } from '../locales/i18n';

/** "Kitölthető: 2027. 03. 31-ig" or "Lezárult: 2027. 03. 31.", with the time unless it is midnight. */
export function formatSurveyDeadline(survey) {
  const lastDay = formatDate(getLastOpenInstant(survey));
  if (survey.status === 'closed') return i18n.t('surveys.closedOn', { date: lastDay });
  const isWholeDay = formatTime(survey.closesAt) === '00:00';
  // A suffix replaces the date's final full stop.
  const deadline = isWholeDay ? lastDay.slice(0, -1) : formatDateTime(survey.closesAt);
  return i18n.t('surveys.openUntil', { deadline });
}
