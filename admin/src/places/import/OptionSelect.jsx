import { TextField } from '@mui/material';

/** A native select over `choices`, each `{id, name}`. `hiddenLabel` names one inside a table. */
export function OptionSelect({ label, hiddenLabel, choices, value = '', onChange }) {
  return (
    <TextField
      select
      label={label}
      value={value}
      margin="none"
      onChange={({ target }) => onChange(target.value)}
      slotProps={{
        select: { native: true },
        inputLabel: { shrink: true },
        htmlInput: { 'aria-label': hiddenLabel },
      }}
      sx={{ width: 240, maxWidth: '100%' }}
    >
      {choices.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </TextField>
  );
}
