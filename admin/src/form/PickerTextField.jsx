import CalendarIcon from '@mui/icons-material/CalendarMonthRounded';
import { IconButton, InputAdornment, TextField } from '@mui/material';
import { useRef, useState } from 'react';

const hiddenInputStyle = { position: 'absolute', inset: 0, width: '100%', visibility: 'hidden' };

function PickerButton({ type, value, disabled, onChange }) {
  const pickerRef = useRef(null);
  return (
    <InputAdornment position="end">
      <input
        ref={pickerRef}
        type={type}
        value={value ?? ''}
        onChange={onChange}
        style={hiddenInputStyle}
      />
      <IconButton
        aria-label="Naptár megnyitása"
        edge="end"
        size="large"
        disabled={disabled}
        onClick={() => pickerRef.current.showPicker()}
      >
        <CalendarIcon fontSize="small" />
      </IconButton>
    </InputAdornment>
  );
}

/**
 * A text field with a button for the browser's calendar. A visible native input would follow the
 * browser's language, with the month first and AM or PM in an English one. Text for which
 * `parseText` returns nothing stays in the form, for the schema to refuse.
 */
export function PickerTextField({
  field,
  displayText,
  parseText,
  describeInvalidText,
  errorMessage,
  helperText,
  pickerType,
  pickerValue,
  ...fieldProps
}) {
  const [typedText, setTypedText] = useState(null);
  const isUnreadable = field.value !== '' && !displayText && (typedText === null || errorMessage);
  const shownError = isUnreadable ? describeInvalidText(field.value) : errorMessage;
  const storeText = ({ target }) => field.onChange(parseText(target.value) ?? target.value.trim());

  function handleChange(event) {
    setTypedText(event.target.value);
    storeText(event);
  }

  function handleBlur() {
    setTypedText(null);
    field.onBlur();
  }

  const endAdornment = (
    <PickerButton
      type={pickerType}
      value={pickerValue}
      disabled={fieldProps.disabled}
      onChange={storeText}
    />
  );
  return (
    <TextField
      name={field.name}
      inputRef={field.ref}
      autoComplete="off"
      value={typedText ?? displayText ?? field.value}
      error={Boolean(shownError)}
      helperText={shownError ?? helperText}
      onChange={handleChange}
      onBlur={handleBlur}
      slotProps={{ input: { endAdornment } }}
      {...fieldProps}
    />
  );
}
