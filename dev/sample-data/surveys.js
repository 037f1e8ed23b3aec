import { getChoices, surveyInputSchema } from '@kapualj/domain/surveys';
import { sql } from '@kapualj/server/database/sql';
import { createSurvey } from '@kapualj/server/surveys/staff-surveys';
import { createSampleSurveys } from './sample-surveys.js';

export function createSampleValue(question, index) {
  if (question.kind === 'text') return question.texts[index];
  const pool = getChoices(question).flatMap((choice, rank) =>
    Array(question.weights[rank]).fill(choice),
  );
  const [first, second] = [index, index * 7 + 3].map((number) => pool[number % pool.length]);
  return question.kind === 'multi' ? [...new Set([first, second])] : first;
}

/** The sample responses belong to no account, like those of residents who have deleted theirs. */
export async function seedSurveys(context) {
  for (const sample of createSampleSurveys(context.clock.now())) {
    const survey = await createSurvey(context, surveyInputSchema.parse(sample));
    const responses = Array.from({ length: sample.responseCount }, (_, responseIndex) =>
      Object.fromEntries(
        survey.questions.map(({ id }, index) => [
          id,
          createSampleValue(sample.questions[index], responseIndex),
        ]),
      ),
    );
    await context.database.execute(sql`
      INSERT INTO survey_responses (survey_id, submitted_at, answers)
      SELECT ${survey.id}, ${survey.opensAt}, jsonb_array_elements(${JSON.stringify(responses)})`);
  }
}
