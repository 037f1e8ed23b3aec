import { formatDateTime, formatNumber } from '@kapualj/domain/format';
import { MIN_PUBLISHED_ANSWER_COUNT } from '@kapualj/domain/survey-results';
import { surveyInputSchema } from '@kapualj/domain/surveys';
import EditIcon from '@mui/icons-material/EditRounded';
import { Button, Typography } from '@mui/material';
import { BooleanInput, TextInput, useNotify } from 'react-admin';
import { Link, useParams } from 'react-router';
import { sendStaffRequest } from '../api/request.js';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { StaffForm } from '../form/StaffForm.jsx';
import { DownloadButton } from '../ui/DownloadButton.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { QuestionResult } from './QuestionResult.jsx';
import { STATUS_CHIPS } from './survey-display.js';

const REFRESH_INTERVAL_MS = 5000;

function LiveResults({ survey }) {
  const query = useStaffQuery(`/surveys/${survey.id}/results`, {
    refetchInterval: survey.status !== 'closed' && REFRESH_INTERVAL_MS,
  });
  const renderResults = ({ responseCount, questions }) => (
    <>
      <Section
        title={survey.title}
        description={`${formatDateTime(survey.opensAt)} – ${formatDateTime(survey.closesAt)}`}
        actions={<StatusChip {...STATUS_CHIPS[survey.status]} />}
      >
        <Typography variant="h4" component="p">
          {formatNumber(responseCount)} kitöltő
        </Typography>
      </Section>
      {survey.questions.map((question, index) => {
        const result = questions.find(({ questionId }) => questionId === question.id);
        const props = { surveyId: survey.id, question, number: index + 1, result };
        return result && <QuestionResult key={question.id} {...props} />;
      })}
    </>
  );
  return <QueryState query={query}>{renderResults}</QueryState>;
}

function PublicationForm({ survey }) {
  const notify = useNotify();
  const path = `/surveys/${survey.id}`;
  return (
    <Section
      title="Közzététel"
      description={`A lakók nem látják a szabad szöveges válaszokat, és ${MIN_PUBLISHED_ANSWER_COUNT} válasz alatt a kérdés bontását sem.`}
    >
      <StaffForm
        isInline
        schema={surveyInputSchema}
        record={survey}
        reloadRecord={() => sendStaffRequest(path)}
        onSave={(body) => sendStaffRequest(path, { method: 'PUT', body })}
        onSaved={() => notify('Mentve.', { type: 'success' })}
      >
        <TextInput
          source="decision"
          label="Az önkormányzat döntése"
          helperText="Írja le, mi történik a válaszok nyomán. Az eredmény fölött jelenik meg."
          multiline
          minRows={3}
        />
        <BooleanInput
          source="resultsPublished"
          label="Az eredmény nyilvános"
          helperText="Az alkalmazásban csak a kérdőív lezárása után látszik."
        />
      </StaffForm>
    </Section>
  );
}

export function ResultsPage() {
  const path = `/surveys/${encodeURIComponent(useParams().id)}`;
  const query = useStaffQuery(path);
  const actions = (
    <>
      <DownloadButton path={`${path}/export.csv`} label="Névtelen válaszok (CSV)" />
      <Button variant="outlined" startIcon={<EditIcon />} component={Link} to={path}>
        Szerkesztés
      </Button>
    </>
  );
  return (
    <Page
      eyebrow="Részvétel"
      title="A kérdőív eredményei"
      backPath="/surveys"
      actions={query.data && actions}
    >
      <QueryState query={query}>
        {(survey) => (
          <>
            <LiveResults survey={survey} />
            <PublicationForm key={survey.id} survey={survey} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
