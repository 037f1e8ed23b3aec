import { Alert, Button, Skeleton, Stack } from '@mui/material';

export function LoadingState() {
  return (
    <Stack role="status" aria-label="Betöltés" spacing={1.5}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} variant="rounded" height={72} />
      ))}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }) {
  const retryButton = (
    <Button color="inherit" onClick={() => onRetry()}>
      Újra
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {error.message}
    </Alert>
  );
}

/** Calls `children` with a query's data. Loaded data stays on screen when a refresh fails. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
