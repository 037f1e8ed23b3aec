import { newsInputSchema } from '@kapualj/domain/news';
import OpenIcon from '@mui/icons-material/OpenInNewRounded';
import { Button } from '@mui/material';
import {
  CheckboxGroupInput,
  RadioButtonGroupInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { ImageUploadInput } from '../form/ImageUploadInput.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { RichTextInput } from '../form/RichTextInput.jsx';
import { Section } from '../ui/Section.jsx';
import { NewsPreview } from './NewsPreview.jsx';
import { PublicationSection } from './PublicationSection.jsx';
import { RoadClosureSection } from './RoadClosureSection.jsx';
import { TYPE_CHOICES } from './news-choices.js';
import { DEFAULT_VALUES, toFormValues, toPayload } from './news-form-values.js';
import { useDistrictTopics } from './useDistrictTopics.js';

function PublicPageButton() {
  const { id, status } = useRecordContext();
  if (status !== 'published') return null;
  return (
    <Button variant="outlined" startIcon={<OpenIcon />} href={`/hirek/${id}`} target="_blank">
      Nyilvános oldal
    </Button>
  );
}

export function NewsForm() {
  const topics = useDistrictTopics();
  return (
    <RecordForm
      eyebrow="Hírek"
      createTitle="Új hír"
      editTitle="Hír szerkesztése"
      schema={newsInputSchema}
      defaultValues={DEFAULT_VALUES}
      toFormValues={toFormValues}
      toPayload={toPayload}
      aside={<NewsPreview />}
      actions={<PublicPageButton />}
      deleteWarning="A hír végleg eltűnik az alkalmazásból, és a megosztott hivatkozásai sem működnek tovább."
    >
      <Section title="Tartalom">
        <TextInput source="title" label="Cím" />
        <RichTextInput source="body" label="Szöveg" />
        <RadioButtonGroupInput
          source="type"
          label="Típus"
          choices={TYPE_CHOICES}
          helperText={false}
        />
        {topics.length > 0 && (
          <CheckboxGroupInput
            source="topics"
            label="Témák"
            choices={topics}
            helperText="A hír azoknál kerül előre, akik a típusát vagy valamelyik témáját követik."
          />
        )}
      </Section>
      <RoadClosureSection />
      <Section title="Borítókép">
        <ImageUploadInput source="imageUrl" label="Kép" />
        <TextInput
          source="imageAlt"
          label="A kép leírása"
          helperText="Ezt olvassa fel a telefon a látássérült olvasóknak. Díszítő képnél üresen hagyhatja."
        />
      </Section>
      <PublicationSection />
    </RecordForm>
  );
}
