import AddPhotoIcon from '@mui/icons-material/AddPhotoAlternateRounded';
import { Box, Button, FormHelperText, FormLabel, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useInput } from 'react-admin';
import { uploadImage } from '../api/upload-image.js';
import { ActionRow } from '../ui/ActionRow.jsx';

const dropZoneStyle = {
  mt: 0.5,
  p: 2,
  gap: 2,
  border: '1px dashed',
  borderColor: 'text.secondary',
  borderRadius: '14px',
  bgcolor: 'background.paper',
};

function ImagePreview({ url, number, onRemove }) {
  return (
    <Stack>
      <Box
        component="img"
        src={url}
        alt={`${number}. feltöltött kép`}
        sx={{ width: 176, height: 110, objectFit: 'cover', borderRadius: '12px' }}
      />
      <Button color="error" aria-label={`Eltávolítás: ${number}. kép`} onClick={onRemove}>
        Eltávolítás
      </Button>
    </Stack>
  );
}

/** Uploads chosen or dropped files. The value is an image URL, or with `maxCount` a list of them. */
export function ImageUploadInput({
  source,
  label,
  helperText = 'A képet ide is húzhatja.',
  maxCount,
}) {
  const { id, field, fieldState } = useInput({ source });
  const { value, onChange, ref: setFocusTarget } = field;
  const fileInputRef = useRef(null);
  const urls = [value].flat().filter(Boolean);
  const setUrls = (newUrls) => onChange(maxCount ? newUrls : (newUrls.at(-1) ?? ''));

  const upload = useMutation({
    mutationKey: ['upload'],
    async mutationFn(files) {
      if (urls.length + files.length > maxCount)
        throw new Error(`Legfeljebb ${maxCount} kép tölthető fel.`);
      let newUrls = urls;
      for (const file of files) {
        const { imageUrl } = await uploadImage(file);
        newUrls = [...newUrls.filter((url) => url !== imageUrl), imageUrl];
        setUrls(newUrls);
      }
    },
  });
  const errorMessage = (upload.error ?? fieldState.error)?.message;

  function handleSelection({ target }) {
    upload.mutate([...target.files]);
    target.value = '';
  }

  function handleDrop(event) {
    event.preventDefault();
    upload.mutate([...event.dataTransfer.files]);
  }

  return (
    <Box sx={{ my: 1 }}>
      <FormLabel htmlFor={id}>{label}</FormLabel>
      <input
        hidden
        id={id}
        ref={fileInputRef}
        type="file"
        accept="image/*,.heic"
        multiple={maxCount > 1}
        onChange={handleSelection}
      />
      <ActionRow
        onDragOver={(event) => event.preventDefault()}
        onDrop={handleDrop}
        sx={dropZoneStyle}
      >
        {urls.map((url, index) => (
          <ImagePreview
            key={url}
            url={url}
            number={index + 1}
            onRemove={() => setUrls(urls.toSpliced(index, 1))}
          />
        ))}
        <Button
          ref={setFocusTarget}
          variant="outlined"
          startIcon={<AddPhotoIcon />}
          loading={upload.isPending}
          onClick={() => fileInputRef.current.click()}
        >
          {urls.length > 0 && !maxCount ? 'Kép cseréje' : 'Kép feltöltése'}
        </Button>
      </ActionRow>
      <FormHelperText error={Boolean(errorMessage)} aria-live="polite" sx={{ mx: 1.75 }}>
        {errorMessage ?? helperText}
      </FormHelperText>
    </Box>
  );
}
