import { MAX_TICKET_TYPE_COUNT } from '@kapualj/domain/events';
import { formatNumber } from '@kapualj/domain/format';
import AddIcon from '@mui/icons-material/AddRounded';
import DeleteIcon from '@mui/icons-material/DeleteOutlineRounded';
import { Button, IconButton, Stack } from '@mui/material';
import { TextInput } from 'react-admin';
import { useFieldArray } from 'react-hook-form';
import { FieldRow } from '../form/FieldRow.jsx';
import { IntegerInput } from '../form/IntegerInput.jsx';
import { Section } from '../ui/Section.jsx';

const NEW_TICKET_TYPE = { id: null, name: '', priceHuf: null, capacity: null };

function TicketTypeRow({ index, sold = 0, onRemove }) {
  const source = `ticketTypes.${index}`;
  return (
    <Stack role="group" aria-label={`${index + 1}. jegytípus`} direction="row" spacing={1}>
      <FieldRow sx={{ gridTemplateColumns: { sm: '3fr 2fr 2fr' } }}>
        <TextInput source={`${source}.name`} label="Megnevezés" placeholder="Felnőtt" />
        <IntegerInput source={`${source}.priceHuf`} label="Ár" unit="Ft" />
        <IntegerInput
          source={`${source}.capacity`}
          label="Darabszám"
          unit="db"
          helperText={sold > 0 ? `Foglalt: ${formatNumber(sold)}` : undefined}
        />
      </FieldRow>
      <IconButton
        aria-label="Jegytípus törlése"
        size="large"
        disabled={sold > 0}
        onClick={onRemove}
        sx={{ alignSelf: 'flex-start', mt: 1.5 }}
      >
        <DeleteIcon />
      </IconButton>
    </Stack>
  );
}

export function TicketTypesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'ticketTypes' });
  const addButton = (
    <Button
      variant="outlined"
      startIcon={<AddIcon />}
      disabled={fields.length >= MAX_TICKET_TYPE_COUNT}
      onClick={() => append(NEW_TICKET_TYPE)}
    >
      Új jegytípus
    </Button>
  );
  return (
    <Section
      title="Jegyek"
      description="Jegytípus nélkül a belépés szabad. Ingyenes, de regisztrációhoz kötött eseményhez adjon meg 0 Ft-os jegyet."
      actions={addButton}
    >
      {fields.map(({ id, sold }, index) => (
        <TicketTypeRow key={id} index={index} sold={sold} onRemove={() => remove(index)} />
      ))}
      {fields.length > 0 && (
        <IntegerInput
          source="capacity"
          label="Összes férőhely"
          unit="fő"
          helperText="Nem kötelező. A jegytípusokból együtt legfeljebb ennyi adható el."
          sx={{ maxWidth: 460 }}
        />
      )}
    </Section>
  );
}
