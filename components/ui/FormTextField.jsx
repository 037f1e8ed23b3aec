import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to react-hook-form. It shows `errorMessage` while the field is invalid. */
export function FormTextField({ control, name, errorMessage, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && (errorMessage ?? fieldState.error.message)}
      {...props}
    />
  );
}
