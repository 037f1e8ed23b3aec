import { resolveLocalDateTime, toLocalDateTime } from '@kapualj/domain/budapest-time';
import { formatDateTime, formatTime } from '@kapualj/domain/format';
import { FormControlLabel, Radio, RadioGroup } from '@mui/material';
import { useState } from 'react';
import { useInput } from 'react-admin';
import { describeInvalidDateTime } from '../i18n/validation-messages.js';
import { PickerTextField } from './PickerTextField.jsx';
import { parseLocalDateTime } from './typed-values.js';

const REPEATED_TIME_LABELS = [
  (time) => `Az első ${time} (még nyári időszámítás)`,
  (time) => `A második ${time} (már téli időszámítás)`,
];

const isInstant = (value) => /T.*Z$/.test(value) && !Number.isNaN(Date.parse(value));

// Text that names no instant stays in the form, for the schema to refuse.
const parseText = (text) =>
  resolveLocalDateTime(parseLocalDateTime(text))[0]?.toISOString() ?? text.trim();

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
  const { id, field, fieldState } = useInput(inputProps);
  const [typedText, setTypedText] = useState(null);
  const localDateTime = isInstant(field.value) ? toLocalDateTime(field.value) : null;
  const instants = resolveLocalDateTime(localDateTime);
  const isRepeated = instants.length > 1;
  const isUnreadable = typedText === null && field.value !== '' && !localDateTime;
  const errorMessage = isUnreadable
    ? describeInvalidDateTime(field.value)
    : fieldState.error?.message;

  function handleChange({ target }) {
    setTypedText(target.value);
    field.onChange(parseText(target.value));
  }

  function handleBlur() {
    setTypedText(null);
    field.onBlur();
  }

  return (
    <div>
      <PickerTextField
        id={id}
        name={field.name}
        inputRef={field.ref}
        label={label}
        placeholder="éééé. hh. nn. óó:pp"
        disabled={disabled}
        value={typedText ?? (localDateTime ? formatDateTime(field.value) : field.value)}
        error={Boolean(errorMessage)}
        helperText={
          errorMessage ??
          (isRepeated ? 'Az óraátállítás miatt ez az időpont kétszer fordul elő.' : helperText)
        }
        onChange={handleChange}
        onBlur={handleBlur}
        pickerType="datetime-local"
        pickerValue={localDateTime}
        onPick={(text) => field.onChange(parseText(text.replace('T', ' ')))}
      />
      {isRepeated && (
        <RepeatedTimeChoice instants={instants} value={field.value} onChange={field.onChange} />
      )}
    </div>
  );
}
