import { Autocomplete, TextField } from '@mui/material';
import { useInput } from 'react-admin';
import { useStaffQuery } from '../api/useStaffQuery.js';

/** Free text, with the categories already in use as suggestions. */
export function CategoryInput() {
  const { field, fieldState } = useInput({ source: 'category' });
  const { data } = useStaffQuery('/event-categories');
  return (
    <Autocomplete
      freeSolo
      disableClearable
      options={data?.items ?? []}
      inputValue={field.value}
      onInputChange={(event, text) => event && field.onChange(text)}
      renderInput={(params) => (
        <TextField
          {...params}
          label="Kategória"
          inputRef={field.ref}
          error={fieldState.invalid}
          helperText={
            fieldState.error?.message ?? 'Válasszon a meglévők közül, vagy írjon be újat.'
          }
        />
      )}
    />
  );
}
