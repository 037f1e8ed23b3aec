import { z } from 'zod';
import { parseJson } from '../utils/parse-json';

const KEY_PREFIX = 'surveyDraft:';

const draftSchema = z.object({
  userId: z.string().optional(),
  values: z.record(z.string(), z.unknown()),
});

/** The unsent answers by question id. A guest's carry into the account; another user's do not. */
export async function readSurveyDraft(storage, surveyId, userId) {
  const draft = parseJson(await storage.getItem(KEY_PREFIX + surveyId), draftSchema);
  return draft && (!draft.userId || draft.userId === userId) ? draft.values : {};
}

export const saveSurveyDraft = (storage, surveyId, draft) =>
  storage.setItem(KEY_PREFIX + surveyId, JSON.stringify(draft));

export const deleteSurveyDraft = (storage, surveyId) => storage.removeItem(KEY_PREFIX + surveyId);

export async function deleteAllSurveyDrafts(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
