import CalendarIcon from '@mui/icons-material/CalendarMonthRounded';
import { IconButton, InputAdornment, TextField } from '@mui/material';
import { useRef } from 'react';

const hiddenInputStyle = { position: 'absolute', inset: 0, width: '100%', visibility: 'hidden' };

/**
 * A text field with a button for the browser's calendar. A visible native input would follow the
 * browser's language, with the month first and AM or PM in an English one.
 */
export function PickerTextField({ pickerType, pickerValue, onPick, ...fieldProps }) {
  const pickerRef = useRef(null);
  const endAdornment = (
    <InputAdornment position="end">
      <input
        ref={pickerRef}
        type={pickerType}
        value={pickerValue ?? ''}
        onChange={({ target }) => onPick(target.value)}
        style={hiddenInputStyle}
      />
      <IconButton
        aria-label="Naptár megnyitása"
        edge="end"
        size="large"
        disabled={fieldProps.disabled}
        onClick={() => pickerRef.current.showPicker()}
      >
        <CalendarIcon fontSize="small" />
      </IconButton>
    </InputAdornment>
  );
  return <TextField autoComplete="off" slotProps={{ input: { endAdornment } }} {...fieldProps} />;
}
