import { positionSchema } from '@kapualj/domain/common-schemas';
import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { useInput } from 'react-admin';
import { PointEditor } from './PointEditor.jsx';

export function PositionInput({ latSource = 'lat', lonSource = 'lon', label = 'Hely a térképen' }) {
  const latInput = useInput({ source: latSource });
  const lonInput = useInput({ source: lonSource });
  const position = positionSchema.safeParse({
    lat: latInput.field.value,
    lon: lonInput.field.value,
  }).data;

  function setPosition({ lat, lon }) {
    latInput.field.onChange(lat);
    lonInput.field.onChange(lon);
  }

  const error = latInput.fieldState.error ?? lonInput.fieldState.error;
  return (
    <PointEditor
      label={label}
      points={position ? [position] : []}
      color={FILL_COLORS.blue}
      helperText="Kattintson a térképre, vagy húzza a jelölőt a helyére."
      errorMessage={error && (position ? error.message : 'Jelölje meg a helyet a térképen.')}
      inputRef={latInput.field.ref}
      onPick={setPosition}
      onAddressSelect={setPosition}
      onMove={(index, newPosition) => setPosition(newPosition)}
    />
  );
}
