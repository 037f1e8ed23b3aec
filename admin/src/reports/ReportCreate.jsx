import { reportInputSchema } from '@kapualj/domain/reports';
import { SelectInput, TextInput } from 'react-admin';
import { FieldRow } from '../form/FieldRow.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { PositionInput } from '../map/PositionInput.jsx';
import { Section } from '../ui/Section.jsx';
import { CATEGORY_CHOICES } from './report-display.js';

export function ReportCreate() {
  return (
    <RecordForm eyebrow="Közterületi hibák" createTitle="Új bejelentés" schema={reportInputSchema}>
      <Section title="A hiba" description="Telefonon vagy személyesen érkezett bejelentés.">
        <FieldRow>
          <SelectInput source="category" label="Kategória" choices={CATEGORY_CHOICES} />
          <TextInput source="address" label="Cím (nem kötelező)" />
        </FieldRow>
        <TextInput multiline minRows={3} source="description" label="Leírás" />
        <PositionInput latSource="lat" lonSource="lon" label="A hiba helye" />
      </Section>
    </RecordForm>
  );
}
