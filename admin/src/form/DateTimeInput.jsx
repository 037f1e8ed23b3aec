import { resolveLocalDateTime, toLocalDateTime } from '@kapualj/domain/budapest-time';
import { formatDateTime, formatTime } from '@kapualj/domain/format';
import { FormControlLabel, Radio, RadioGroup } from '@mui/material';
import { useInput } from 'react-admin';
import { describeInvalidDateTime } from '../i18n/validation-messages.js';
import { PickerTextField } from './PickerTextField.jsx';
import { parseLocalDateTime } from './typed-values.js';

const REPEATED_TIME_LABELS = [
  (time) => `Az első ${time} (nyári idő)`,
  (time) => `A második ${time} (téli idő)`,
];

const isInstant = (value) => /T.*Z$/.test(value) && !Number.isNaN(Date.parse(value));
const parseInstant = (text) => resolveLocalDateTime(parseLocalDateTime(text))[0]?.toISOString();

function RepeatedTimeChoice({ instants, value, onChange }) {
  return (
    <RadioGroup
      aria-label="Melyik időpontra gondol?"
      value={new Date(value).toISOString()}
      onChange={onChange}
      sx={{ px: 1.5, pb: 1 }}
    >
      {instants.map((instant, index) => (
        <FormControlLabel
          key={index}
          value={instant.toISOString()}
          control={<Radio />}
          label={REPEATED_TIME_LABELS[index](formatTime(instant))}
        />
      ))}
    </RadioGroup>
  );
}

/** An ISO instant, typed and shown in Budapest time whatever the browser's zone. */
export function DateTimeInput({
  label,
  helperText = 'Budapesti idő szerint.',
  disabled,
  ...inputProps
}) {
  const { field, fieldState } = useInput(inputProps);
  const localDateTime = isInstant(field.value) ? toLocalDateTime(field.value) : null;
  const instants = resolveLocalDateTime(localDateTime);
  const isRepeated = instants.length > 1;
  return (
    <div>
      <PickerTextField
        field={field}
        label={label}
        placeholder="éééé. hh. nn. óó:pp"
        disabled={disabled}
        displayText={localDateTime && formatDateTime(field.value)}
        parseText={parseInstant}
        describeInvalidText={describeInvalidDateTime}
        errorMessage={fieldState.error?.message}
        helperText={
          isRepeated ? 'Az óraátállítás miatt ez az időpont kétszer fordul elő.' : helperText
        }
        pickerType="datetime-local"
        pickerValue={localDateTime}
      />
      {isRepeated && (
        <RepeatedTimeChoice instants={instants} value={field.value} onChange={field.onChange} />
      )}
    </div>
  );
}
