import { parseQrPayload } from '@kapualj/domain/qr-payload';
import { Button, Stack, TextField } from '@mui/material';
import { useEffect, useRef } from 'react';
import { enableSound } from './scan-feedback.js';

const INPUT_ATTRIBUTES = {
  autoCapitalize: 'characters',
  autoCorrect: 'off',
  spellCheck: false,
  enterKeyHint: 'go',
};

/**
 * Takes a typed ticket code, or a payload from a keyboard-wedge scanner, which ends with Enter or
 * Tab. The input is uncontrolled, so that a scanner's 160 keystrokes cause no renders.
 */
export function CodeForm({ onSubmit }) {
  const inputRef = useRef(null);

  useEffect(() => {
    function redirectKeystroke({ key, ctrlKey, metaKey, target }) {
      const isCharacter = /^\S$/.test(key) && !ctrlKey && !metaKey;
      if (isCharacter && !target.closest('input, [role="dialog"]'))
        inputRef.current.focus({ preventScroll: true });
    }
    document.addEventListener('keydown', redirectKeystroke);
    return () => document.removeEventListener('keydown', redirectKeystroke);
  }, []);

  function submitText(event) {
    event.preventDefault();
    enableSound();
    const text = inputRef.current.value.trim();
    inputRef.current.value = '';
    if (text) onSubmit(text);
  }

  return (
    <Stack component="form" direction="row" spacing={1} onSubmit={submitText}>
      <TextField
        label="Jegykód"
        placeholder="7K4M-92QD"
        margin="none"
        autoComplete="off"
        inputRef={inputRef}
        onKeyDown={(event) =>
          event.key === 'Tab' && parseQrPayload(event.target.value) && submitText(event)
        }
        slotProps={{ htmlInput: INPUT_ATTRIBUTES, inputLabel: { shrink: true } }}
      />
      <Button type="submit" variant="outlined" sx={{ flexShrink: 0 }}>
        Ellenőrzés
      </Button>
    </Stack>
  );
}
