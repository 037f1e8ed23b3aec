import { surveyListSchema, surveySchema } from '@kapualj/domain/surveys';
import { useState } from 'react';
import { useCachedResource } from './useCachedResource';
import { useConfig } from './useConfig';
import { usePagedResource } from './usePagedResource';

const OPEN_SURVEYS_PATH = '/surveys?status=open';
const LIST_OPTIONS = { schema: surveyListSchema, isPerUser: true };
const SURVEY_OPTIONS = {
  schema: surveySchema,
  isPerUser: true,
  listPath: OPEN_SURVEYS_PATH,
};

export const useSurveyList = () => usePagedResource('/surveys', LIST_OPTIONS);

/** Signing in switches to the user's copy. The guest's stays on screen until that has loaded. */
export function useSurvey(id) {
  const resource = useCachedResource(`/surveys/${encodeURIComponent(id)}`, SURVEY_OPTIONS);
  const { data, error } = resource;
  const [lastSurvey, setLastSurvey] = useState(data);
  if (data && data !== lastSurvey) setLastSurvey(data);
  const isSwitching = !data && lastSurvey?.id === id && error?.code !== 'not_found';
  return isSwitching ? { ...resource, data: lastSurvey, error: undefined } : resource;
}

/** The open surveys that the user has not answered, and whether the district runs surveys at all. */
export function useUnansweredSurveys() {
  const isEnabled = Boolean(useConfig().data?.features.surveys);
  const { data } = useCachedResource(isEnabled ? OPEN_SURVEYS_PATH : null, LIST_OPTIONS);
  return { isEnabled, surveys: data?.items.filter(({ isAnswered }) => !isAnswered) ?? [] };
}
