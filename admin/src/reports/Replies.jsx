import { replyInputSchema } from '@kapualj/domain/staff-reports';
import { TextInput } from 'react-admin';
import { RecordForm } from '../form/RecordForm.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { Section } from '../ui/Section.jsx';

const COLUMNS = [
  { label: 'Sablon', render: ({ title, text }) => <RecordSummary title={title} caption={text} /> },
];

export function ReplyList() {
  return (
    <ResourceList
      eyebrow="Közterületi hibák"
      title="Mentett válaszsablonok"
      createLabel="Új sablon"
      emptyText="Mentse el a gyakori válaszokat, és egy kattintással beszúrhatja őket."
      columns={COLUMNS}
    />
  );
}

export function ReplyForm() {
  return (
    <RecordForm
      eyebrow="Válaszsablonok"
      createTitle="Új sablon"
      editTitle="Sablon szerkesztése"
      deleteWarning="A már elküldött üzenetek nem változnak."
      schema={replyInputSchema}
    >
      <Section>
        <TextInput source="title" label="Név" />
        <TextInput multiline minRows={4} source="text" label="Az üzenet szövege" />
      </Section>
    </RecordForm>
  );
}
