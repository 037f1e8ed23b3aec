import SearchIcon from '@mui/icons-material/SearchRounded';
import { styled } from '@mui/material';
import { FilterLiveForm, TextInput, useListContext } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { isSameValue } from '../form/merge-changes.js';
import { ChoiceChips } from './ChoiceChips.jsx';

const SEARCH_DEBOUNCE_MS = 250;

const FilterForm = styled('form')({
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: '16px 8px',
  '& > *': { flex: '1 1 180px', width: 'auto', minWidth: 180 },
  '& > [role="group"]': { flex: '0 1 auto', marginRight: 8 },
  '& > .ra-input-q': { flex: '2 1 280px', minWidth: 280 },
  '& .MuiFormControl-root': { margin: 0 },
  '& .MuiFormHelperText-root:not(.Mui-error)': { display: 'none' },
});

function FilterTabs({ source, choices }) {
  const { filterValues, setFilters } = useListContext();
  const { getValues, setValue } = useFormContext();

  function selectTab(id = null) {
    // Text that is still being debounced would be submitted with the previous tab.
    if (isSameValue(getValues(), filterValues)) setFilters({ ...filterValues, [source]: id });
    else setValue(source, id);
  }

  return (
    <ChoiceChips
      label="Szűrés"
      choices={choices}
      value={filterValues[source]}
      onChange={selectTab}
    />
  );
}

export function ListFilters({ searchLabel, tabs, filters }) {
  return (
    <FilterLiveForm formComponent={FilterForm} debounce={SEARCH_DEBOUNCE_MS}>
      {tabs && <FilterTabs {...tabs} />}
      {searchLabel && (
        <TextInput
          source="q"
          type="search"
          label={searchLabel}
          slotProps={{
            input: { endAdornment: <SearchIcon color="action" /> },
            htmlInput: { maxLength: 200 },
          }}
        />
      )}
      {filters}
    </FilterLiveForm>
  );
}
