import { InputAdornment } from '@mui/material';
import { TextInput } from 'react-admin';
import { parseInteger } from './typed-values.js';

// Text that is not a number stays in the form, for the schema to refuse.
const parseText = (text) => parseInteger(text) ?? (text.trim() || null);

/** A whole number, also as `3 500` or `3.500 Ft`, which a browser's number input would misread. */
export function IntegerInput({ unit, ...inputProps }) {
  const endAdornment = unit && <InputAdornment position="end">{unit}</InputAdornment>;
  return (
    <TextInput
      parse={parseText}
      slotProps={{ htmlInput: { inputMode: 'numeric' }, input: { endAdornment } }}
      {...inputProps}
    />
  );
}
