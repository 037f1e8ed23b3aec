import SearchIcon from '@mui/icons-material/SearchRounded';
import { styled } from '@mui/material';
import { FilterLiveForm, TextInput, useListContext } from 'react-admin';
import { ActionRow } from './ActionRow.jsx';
import { ChoiceChips } from './ChoiceChips.jsx';

const SEARCH_DEBOUNCE_MS = 250;

const FilterForm = styled('form')({
  display: 'flex',
  flex: '1 1 auto',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 8,
  '& > *': { flex: '1 1 180px', width: 'auto', minWidth: 180 },
  '& > .ra-input-q': { flex: '2 1 280px', minWidth: 280 },
  '& .MuiFormControl-root': { margin: 0 },
  '& .MuiFormHelperText-root:not(.Mui-error)': { display: 'none' },
});

export function ListFilters({ searchLabel, tabs, filters }) {
  const { filterValues, setFilters } = useListContext();
  return (
    <ActionRow sx={{ gap: 2 }}>
      {tabs && (
        <ChoiceChips
          label="Szűrés"
          choices={tabs.choices}
          value={filterValues[tabs.source]}
          onChange={(id) => setFilters({ ...filterValues, [tabs.source]: id })}
        />
      )}
      {(searchLabel || filters) && (
        <FilterLiveForm formComponent={FilterForm} debounce={SEARCH_DEBOUNCE_MS}>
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
      )}
    </ActionRow>
  );
}
