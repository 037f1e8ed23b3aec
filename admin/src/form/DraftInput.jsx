import { BooleanInput } from 'react-admin';

export function DraftInput(props) {
  return (
    <BooleanInput
      source="isDraft"
      label="Piszkozat"
      helperText="A piszkozat nem látszik az alkalmazásban. A közzétételhez kapcsolja ki, majd mentsen."
      {...props}
    />
  );
}
