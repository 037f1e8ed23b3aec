import { NEWS_TYPES, topicInputSchema } from '@kapualj/domain/news';
import { TextInput } from 'react-admin';
import { useParams } from 'react-router';
import { RecordForm } from '../form/RecordForm.jsx';
import { Section } from '../ui/Section.jsx';

const DELETE_WARNING =
  'A téma lekerül a hírekről és a követői beállításaiból. A hírek megmaradnak.';

export function TopicForm() {
  const isBuiltIn = NEWS_TYPES.includes(useParams().id);
  return (
    <RecordForm
      eyebrow="Témák"
      createTitle="Új téma"
      editTitle="Téma átnevezése"
      schema={topicInputSchema}
      deleteWarning={!isBuiltIn && DELETE_WARNING}
    >
      <Section>
        <TextInput source="name" label="Név" helperText="Egy-két szó, például: Egészség." />
      </Section>
    </RecordForm>
  );
}
