import { formatNumber } from '@kapualj/domain/format';
import { Button, LinearProgress, List, ListItem, Stack, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import { sendStaffRequest } from '../api/request.js';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';

const TEXT_PAGE_SIZE = 10;
// Slower than the charts, because a new answer shifts the text that staff are reading.
const TEXT_REFRESH_INTERVAL_MS = 60_000;

function ResultBar({ label, count, percent }) {
  return (
    <div>
      <Stack direction="row" spacing={2} sx={{ mb: 0.5 }}>
        <Typography sx={{ flex: 1, overflowWrap: 'anywhere' }}>{label}</Typography>
        <Typography color="textSecondary">{formatNumber(count)} fő</Typography>
        <Typography sx={{ width: 48, fontWeight: 700, textAlign: 'right' }}>{percent}%</Typography>
      </Stack>
      <LinearProgress
        aria-label={label}
        variant="determinate"
        value={percent}
        sx={{ height: 12, borderRadius: '6px', bgcolor: 'divider' }}
      />
    </div>
  );
}

function TextAnswers({ path }) {
  const query = useInfiniteQuery({
    queryKey: ['staff', path],
    queryFn: ({ pageParam }) =>
      sendStaffRequest(path, { query: { cursor: pageParam, limit: TEXT_PAGE_SIZE } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchInterval: TEXT_REFRESH_INTERVAL_MS,
  });
  const renderAnswer = (text, index) => (
    <ListItem
      key={index}
      divider
      disableGutters
      sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
    >
      {text}
    </ListItem>
  );
  return (
    <>
      <QueryState query={query}>
        {({ pages }) => (
          <List disablePadding>{pages.flatMap(({ items }) => items).map(renderAnswer)}</List>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          További válaszok
        </Button>
      )}
    </>
  );
}

export function QuestionResult({ surveyId, question, number, result }) {
  const { answerCount, average, choices } = result;
  const facts = [
    `${formatNumber(answerCount)} válasz`,
    average !== null && `átlag: ${formatNumber(average, 1)}`,
    question.kind === 'multi' && 'többet is lehetett jelölni',
  ];
  return (
    <Section title={`${number}. ${question.text}`} description={facts.filter(Boolean).join(' · ')}>
      <Stack spacing={1.5}>
        {choices.map((choice) => (
          <ResultBar key={choice.label} {...choice} />
        ))}
        {question.kind === 'text' && answerCount > 0 && (
          <TextAnswers path={`/surveys/${surveyId}/questions/${question.id}/answers`} />
        )}
      </Stack>
    </Section>
  );
}
