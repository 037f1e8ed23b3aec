import { searchStreets } from '@kapualj/domain/streets';
import { Autocomplete, TextField } from '@mui/material';
import { useState } from 'react';

export function AddressSearch({ streets, onSelect }) {
  const [query, setQuery] = useState('');
  return (
    <Autocomplete
      autoHighlight
      value={null}
      inputValue={query}
      onInputChange={(event, text, reason) => setQuery(reason === 'input' ? text : '')}
      onChange={(event, option) => onSelect(option.position)}
      // Enter in this field must not submit the surrounding form.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      options={streets ? searchStreets(streets, query) : []}
      filterOptions={(options) => options}
      forcePopupIcon={false}
      clearText="Törlés"
      noOptionsText={
        query ? 'Nincs ilyen utca a kerületben.' : 'Írja be az utca nevét és a házszámot.'
      }
      renderInput={(params) => <TextField {...params} label="Utca keresése a térképen" />}
    />
  );
}
