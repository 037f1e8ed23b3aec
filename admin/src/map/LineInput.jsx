import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { Button } from '@mui/material';
import { useInput } from 'react-admin';
import { ActionRow } from '../ui/ActionRow.jsx';
import { PointEditor } from './PointEditor.jsx';

/** Draws a line point by point. The value is a list of `{lat, lon}`. */
export function LineInput({ source, label }) {
  const { field, fieldState } = useInput({ source });
  const points = field.value || [];
  const isEmpty = points.length === 0;
  return (
    <PointEditor
      label={label}
      points={points}
      color={FILL_COLORS.red}
      helperText={`Kattintson sorban a szakasz pontjaira (eddig ${points.length} pont).`}
      errorMessage={
        fieldState.error &&
        (points.length > 1
          ? fieldState.error.message
          : 'Jelöljön ki legalább két pontot a térképen.')
      }
      inputRef={field.ref}
      onPick={(position) => field.onChange([...points, position])}
      onMove={(index, position) => field.onChange(points.with(index, position))}
    >
      <ActionRow>
        <Button
          variant="outlined"
          disabled={isEmpty}
          onClick={() => field.onChange(points.slice(0, -1))}
        >
          Utolsó pont visszavonása
        </Button>
        <Button color="error" disabled={isEmpty} onClick={() => field.onChange([])}>
          Vonal törlése
        </Button>
      </ActionRow>
    </PointEditor>
  );
}
