import AddPhotoIcon from '@mui/icons-material/AddPhotoAlternateRounded';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useNotify } from 'react-admin';
import { uploadImage } from '../../api/upload-image.js';
import { TextPromptDialog } from './TextPromptDialog.jsx';
import { ToolbarButton } from './ToolbarButton.jsx';

export function ImageButton({ editor }) {
  const fileInputRef = useRef(null);
  const notify = useNotify();
  const upload = useMutation({
    mutationKey: ['upload'],
    mutationFn: uploadImage,
    onError: (error) => notify(error.message, { type: 'error' }),
  });

  function handleSelection({ target }) {
    upload.mutate(target.files[0]);
    target.value = '';
  }

  function insertImage(alt) {
    const image = { type: 'image', attrs: { src: upload.data.imageUrl, alt } };
    // After the selection, so that selected text is not replaced.
    editor.chain().focus().insertContentAt(editor.state.selection.to, image).run();
  }

  return (
    <>
      <input
        hidden
        ref={fileInputRef}
        type="file"
        accept="image/*,.heic"
        onChange={handleSelection}
      />
      <ToolbarButton
        label="Kép beszúrása"
        icon={AddPhotoIcon}
        loading={upload.isPending}
        onClick={() => fileInputRef.current.click()}
      />
      {upload.isSuccess && (
        <TextPromptDialog
          title="Kép beszúrása"
          label="Mi látható a képen?"
          helperText="Ezt olvassa fel a telefon a látássérült olvasóknak."
          onSubmit={insertImage}
          onClose={upload.reset}
        />
      )}
    </>
  );
}
