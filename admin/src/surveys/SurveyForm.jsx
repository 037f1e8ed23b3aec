import { formatDateTime } from '@kapualj/domain/format';
import { hasOptions, surveyInputSchema } from '@kapualj/domain/surveys';
import ChartIcon from '@mui/icons-material/BarChartRounded';
import { Button } from '@mui/material';
import { useState } from 'react';
import { BooleanInput, TextInput, useRecordContext } from 'react-admin';
import { Link, useParams } from 'react-router';
import { DateTimeInput } from '../form/DateTimeInput.jsx';
import { DraftInput } from '../form/DraftInput.jsx';
import { FieldRow } from '../form/FieldRow.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { Section } from '../ui/Section.jsx';
import { NEW_QUESTION, QuestionListInput } from './QuestionListInput.jsx';
import { SurveyPreview } from './SurveyPreview.jsx';
import { getFilledOptions, getResultsPath } from './survey-display.js';

const createDefaultValues = () => ({
  opensAt: new Date(new Date().setSeconds(0, 0)).toISOString(),
  questions: [NEW_QUESTION],
  isDraft: true,
});

const toPayload = (values) => ({
  ...values,
  questions: values.questions.map((question) => ({
    ...question,
    options: hasOptions(question) ? getFilledOptions(question) : [],
  })),
});

function PushInput() {
  const pushSentAt = useRecordContext()?.pushSentAt;
  return (
    <BooleanInput
      source="isPushRequested"
      label="Értesítés küldése a megnyitáskor"
      readOnly={Boolean(pushSentAt)}
      helperText={
        pushSentAt
          ? `Az értesítés már kiment: ${formatDateTime(pushSentAt)}`
          : 'Minden regisztrált felhasználó egyszer kapja meg.'
      }
    />
  );
}

export function SurveyForm() {
  const [defaultValues] = useState(createDefaultValues);
  const resultsPath = getResultsPath(useParams());
  return (
    <RecordForm
      eyebrow="Részvétel"
      createTitle="Új kérdőív"
      editTitle="Kérdőív szerkesztése"
      schema={surveyInputSchema}
      defaultValues={defaultValues}
      toPayload={toPayload}
      aside={<SurveyPreview />}
      actions={
        <Button variant="outlined" startIcon={<ChartIcon />} component={Link} to={resultsPath}>
          Eredmények
        </Button>
      }
      deleteWarning="A kérdőív végleg törlődik. Ha már érkezett rá válasz, nem törölhető."
    >
      <Section title="Adatok">
        <TextInput source="title" label="Cím" />
        <TextInput source="description" label="Bevezető" multiline minRows={2} />
      </Section>
      <QuestionListInput />
      <Section title="Közzététel">
        <FieldRow>
          <DateTimeInput source="opensAt" label="Nyitás" />
          <DateTimeInput source="closesAt" label="Zárás" />
        </FieldRow>
        <DraftInput />
        <PushInput />
      </Section>
    </RecordForm>
  );
}
