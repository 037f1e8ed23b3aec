import { formatNumber } from '@kapualj/domain/format';
import { MIN_PUBLISHED_ANSWER_COUNT } from '@kapualj/domain/survey-results';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { TintedView } from '../ui/TintedView';

function ResultBar({ label, count, percent, isHighest }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text weight={isHighest ? 'bold' : 'regular'} className="max-w-full">
          {label}
        </Text>
        <Text variant="label" tone="accent">{`${percent}%`}</Text>
      </View>
      <ProgressBar
        isThick
        label={t('surveys.barLabel', { label, count })}
        value={percent}
        max={100}
      />
    </View>
  );
}

function QuestionBreakdown({ question, result }) {
  const { t } = useTranslation();
  const { answerCount, choices, average } = result;
  const highestCount = Math.max(...choices.map(({ count }) => count));
  const facts = [
    t('surveys.answerCount', { number: formatNumber(answerCount) }),
    average !== null && t('surveys.average', { average: formatNumber(average, 1) }),
    question.kind === 'multi' && t('surveys.wasMultiple'),
  ];
  return (
    <>
      {choices.map(({ label, count, percent }) => (
        <ResultBar
          key={label}
          label={question.kind === 'scale' ? t('surveys.scaleValue', { value: label }) : label}
          count={count}
          percent={percent}
          isHighest={count === highestCount}
        />
      ))}
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </>
  );
}

function QuestionResult({ question, result }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <Text isHeading aria-level={3} variant="heading">
        {question.text}
      </Text>
      {result ? (
        <QuestionBreakdown question={question} result={result} />
      ) : (
        <Text tone="muted">{t('surveys.tooFew', { minimum: MIN_PUBLISHED_ANSWER_COUNT })}</Text>
      )}
    </Card>
  );
}

export function SurveyResults({ survey }) {
  const { t } = useTranslation();
  const { questions, results, decision } = survey;
  return (
    <>
      {decision !== '' && (
        <TintedView tone="accent" className="gap-1 rounded-[22px] p-4">
          <Text isHeading variant="eyebrow">
            {t('surveys.decision')}
          </Text>
          <Text selectable>{decision}</Text>
        </TintedView>
      )}
      <SectionHeading>
        {t('surveys.resultsHeading', { number: formatNumber(results.responseCount) })}
      </SectionHeading>
      {questions
        .filter(({ kind }) => kind !== 'text')
        .map((question) => (
          <QuestionResult
            key={question.id}
            question={question}
            result={results.questions.find(({ questionId }) => questionId === question.id)}
          />
        ))}
    </>
  );
}
