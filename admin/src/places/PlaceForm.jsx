import { MAX_PLACE_PHOTO_COUNT, placeInputSchema } from '@kapualj/domain/places';
import { Alert } from '@mui/material';
import { SelectInput, TextInput, useRecordContext } from 'react-admin';
import { FieldRow } from '../form/FieldRow.jsx';
import { ImageUploadInput } from '../form/ImageUploadInput.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { PositionInput } from '../map/PositionInput.jsx';
import { Section } from '../ui/Section.jsx';
import { WeeklyHoursInput } from './WeeklyHoursInput.jsx';
import { CATEGORY_CHOICES } from './place-display.js';
import { normalizeTimes } from './typed-time.js';

const DEFAULT_VALUES = { hours: [], photos: [] };

const toPayload = (values) => ({ ...values, hours: normalizeTimes(values.hours) });

function ApproximatePositionAlert() {
  return (
    useRecordContext()?.isPositionApproximate && (
      <Alert severity="warning" sx={{ mb: 1.5 }}>
        A jelölőt az importálás a cím alapján helyezte el. Ha nem pontos, húzza a bejárathoz.
      </Alert>
    )
  );
}

export function PlaceForm() {
  return (
    <RecordForm
      eyebrow="Térkép"
      createTitle="Új hely"
      editTitle="Hely szerkesztése"
      schema={placeInputSchema}
      defaultValues={DEFAULT_VALUES}
      toPayload={toPayload}
      deleteWarning="A hely eltűnik az alkalmazásból. Ha az OpenStreetMapből származik, a következő importálás sem hozza vissza."
    >
      <Section
        title="Adatok"
        description="Amit itt átír, azt egy későbbi importálás nem írja felül."
      >
        <TextInput source="name" label="Név" />
        <FieldRow>
          <SelectInput source="category" label="Kategória" choices={CATEGORY_CHOICES} />
          <TextInput source="address" label="Cím" />
        </FieldRow>
        <FieldRow>
          <TextInput source="phone" label="Telefon" type="tel" />
          <TextInput source="web" label="Honlap" type="url" />
        </FieldRow>
      </Section>
      <Section title="Helyszín">
        <ApproximatePositionAlert />
        <PositionInput latSource="lat" lonSource="lon" label="Hely a térképen" />
      </Section>
      <Section
        title="Nyitvatartás"
        description="Az éjfél utáni zárást a nyitás napjához írja (18:00–03:00). Egész nap: 0–24."
      >
        <WeeklyHoursInput source="hours" />
      </Section>
      <Section title="Képek">
        <ImageUploadInput
          source="photos"
          label="Fényképek"
          helperText="Az első kép lesz a borítókép. A képeket ide is húzhatja."
          maxCount={MAX_PLACE_PHOTO_COUNT}
        />
      </Section>
    </RecordForm>
  );
}
