import { zodResolver } from '@hookform/resolvers/zod';
import {
  createSurveyFormSchema,
  getAnswerErrorCode,
  toAnswers,
} from '@kapualj/domain/survey-answers';
import { useForm, useFormState } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { deleteSurveyDraft, readSurveyDraft, saveSurveyDraft } from '../services/survey-drafts';
import { useAction } from './useAction';

/** Staff can edit a survey that has no response yet, which can leave saved values behind. */
function selectCurrentValues(questions, values) {
  const entries = questions.map((question) => {
    const saved = values[question.id];
    const value = Array.isArray(saved)
      ? saved.filter((option) => question.options.includes(option))
      : saved;
    return [question.id, getAnswerErrorCode(question, value) ? undefined : value];
  });
  return Object.fromEntries(entries);
}

/**
 * The form of the survey in `resource`, restored from the device. `saveDraft` keeps its values there
 * until they are sent. `onSubmitted` is not called if the user turns out to have answered before.
 */
export function useSurveyForm(resource, onSubmitted) {
  const survey = resource.data;
  const { id, questions } = survey;
  const { api, storage, resources, crashReporter } = useServices();
  const userId = useSession().user?.id;
  // A full disk costs the saved copy, not the form.
  const reportStorageError = (error) => void crashReporter.captureException(error);

  const resolveValues = zodResolver(createSurveyFormSchema(questions));
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: async () =>
      selectCurrentValues(
        questions,
        (await readSurveyDraft(storage, id, userId).catch(reportStorageError)) ?? {},
      ),
    resolver: (values, ...rest) => resolveValues(selectCurrentValues(questions, values), ...rest),
  });
  const { isLoading } = useFormState({ control });

  async function sendAnswers(values) {
    const options = { method: 'POST', body: { answers: toAnswers(values) }, userId };
    const error = await api.sendRequest(`/surveys/${id}/responses`, options).then(
      () => null,
      (failure) => failure,
    );
    const isAnswered = !error || error.status === 409;
    if (!error) onSubmitted();
    if (isAnswered) {
      await deleteSurveyDraft(storage, id).catch(reportStorageError);
      await resource.setData({ ...survey, isAnswered });
    }
    // A refusal means that the survey has closed or changed since it was loaded.
    if (isAnswered || error.status < 500) resources.invalidate('/surveys');
    if (!isAnswered) throw error;
  }

  const submission = useAction(handleSubmit(sendAnswers));
  const saveDraft = () =>
    saveSurveyDraft(storage, id, { userId, values: getValues() }).catch(reportStorageError);
  return { control, isLoading, saveDraft, submission };
}
