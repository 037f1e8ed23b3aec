import { TextInput } from 'react-admin';

export function TotpInput() {
  return (
    <TextInput
      source="code"
      label="Hitelesítő kód"
      helperText="A telefonos hitelesítő alkalmazásban látható hat számjegy."
      autoComplete="one-time-code"
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
    />
  );
}
