import { eventInputSchema, hasEventEnded } from '@kapualj/domain/events';
import SalesIcon from '@mui/icons-material/BarChartRounded';
import { Alert, Button, Stack } from '@mui/material';
import { AutocompleteInput, ReferenceInput, TextInput, useRecordContext } from 'react-admin';
import { Link, Navigate, useNavigate, useParams } from 'react-router';
import { DateTimeInput } from '../form/DateTimeInput.jsx';
import { DraftInput } from '../form/DraftInput.jsx';
import { FieldRow } from '../form/FieldRow.jsx';
import { ImageUploadInput } from '../form/ImageUploadInput.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { useHasRole } from '../session/session-store.js';
import { Section } from '../ui/Section.jsx';
import { getListPath } from '../ui/list-path.js';
import { CancelEventButton } from './CancelEventButton.jsx';
import { CategoryInput } from './CategoryInput.jsx';
import { DuplicateEventButton } from './DuplicateEventButton.jsx';
import { TicketTypesSection } from './TicketTypesSection.jsx';

const DEFAULT_VALUES = { ticketTypes: [], isDraft: true };

const formatPlace = ({ name, address }) => (address ? `${name} (${address})` : name);

function getListState(event) {
  if (event.isDraft) return 'draft';
  return hasEventEnded(event, Date.now()) ? 'past' : 'upcoming';
}

function EventActions() {
  const event = useRecordContext();
  const hasSalesActions = useHasRole('box_office') && !event.isDraft;
  return (
    <>
      {hasSalesActions && (
        <Button
          variant="outlined"
          startIcon={<SalesIcon />}
          component={Link}
          to={`/sales/${event.id}`}
        >
          Eladások
        </Button>
      )}
      <DuplicateEventButton key={event.id} event={event} />
      {hasSalesActions && <CancelEventButton event={event} />}
    </>
  );
}

function EventNotice() {
  const event = useRecordContext();
  if (event?.isCancelled) {
    return (
      <Alert severity="warning">
        Ezt az eseményt lemondták, ezért nem módosítható. Új időpontra a Másolás gombbal hirdetheti
        meg.
      </Alert>
    );
  }
  return (
    event?.hasOrders && (
      <Alert severity="info">
        Erre az eseményre már van rendelés. Az új ár csak az új rendelésekre érvényes; új kezdésről
        vagy helyszínről értesítjük a vásárlókat. Ha az esemény elmarad, jegypénztáros vagy
        adminisztrátor mondhatja le.
      </Alert>
    )
  );
}

function EventAside() {
  return (
    <Stack spacing={2.5}>
      <Section title="Közzététel">
        <DraftInput />
      </Section>
      <Section title="Kép">
        <ImageUploadInput source="imageUrl" label="Borítókép" />
        <TextInput
          source="imageAlt"
          label="A kép leírása"
          helperText="Ezt olvassa fel a telefon a látássérült lakóknak."
        />
      </Section>
    </Stack>
  );
}

export function EventForm() {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  if (!useHasRole('editor')) return <Navigate replace to={`/sales/${id}`} />;
  return (
    <RecordForm
      eyebrow="Programok és jegyek"
      createTitle="Új esemény"
      editTitle="Esemény szerkesztése"
      schema={eventInputSchema}
      defaultValues={DEFAULT_VALUES}
      actions={<EventActions />}
      onSaved={(event) => navigate(getListPath('events', { state: getListState(event) }))}
      aside={<EventAside />}
      deleteWarning={({ hasOrders }) =>
        !hasOrders && 'Az esemény a jegytípusaival együtt végleg törlődik.'
      }
    >
      <EventNotice />
      <Section title="Az esemény">
        <FieldRow>
          <TextInput source="title" label="Cím" />
          <CategoryInput />
        </FieldRow>
        <TextInput source="description" label="Leírás" multiline minRows={4} />
      </Section>
      <Section title="Mikor és hol?">
        <FieldRow>
          <DateTimeInput source="startsAt" label="Kezdés" />
          <DateTimeInput source="endsAt" label="Befejezés" helperText="Jegyet eddig lehet venni." />
        </FieldRow>
        <ReferenceInput source="placeId" reference="places">
          <AutocompleteInput
            label="Helyszín"
            optionText={formatPlace}
            helperText="Ha nincs a listában, előbb vegye fel a Helyek oldalon."
          />
        </ReferenceInput>
      </Section>
      <TicketTypesSection />
    </RecordForm>
  );
}
