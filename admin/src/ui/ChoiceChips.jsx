import { Chip } from '@mui/material';
import { ActionRow } from './ActionRow.jsx';

/** One of `choices`, each `{id, name}`, as a row of pills. */
export function ChoiceChips({ label, choices, value, onChange }) {
  return (
    <ActionRow role="group" aria-label={label}>
      {choices.map(({ id, name }) => {
        const isSelected = String(id ?? '') === String(value ?? '');
        return (
          <Chip
            key={name}
            label={name}
            aria-pressed={isSelected}
            color={isSelected ? 'primary' : 'default'}
            variant={isSelected ? 'filled' : 'outlined'}
            onClick={() => onChange(id)}
            sx={{ height: 44, px: 0.75, fontSize: '0.875rem', borderColor: 'divider' }}
          />
        );
      })}
    </ActionRow>
  );
}
