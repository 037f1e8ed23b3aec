import { Box, FormHelperText, FormLabel } from '@mui/material';
import { EditorContent, useEditor } from '@tiptap/react';
import { useEffect } from 'react';
import { useInput, useNotify } from 'react-admin';
import { EditorToolbar } from './rich-text/EditorToolbar.jsx';
import { CONTENT_STYLES } from './rich-text/content-styles.js';
import { EDITOR_EXTENSIONS } from './rich-text/editor-extensions.js';
import { preparePastedHtml } from './rich-text/pasted-html.js';

const OMITTED_IMAGES_MESSAGE =
  'A képek kimaradtak a beillesztésből. Töltse fel őket a Kép beszúrása gombbal.';

const frameStyle = {
  mt: 0.5,
  border: '1px solid',
  borderColor: 'text.secondary',
  borderRadius: '14px',
  bgcolor: 'background.paper',
  '&:focus-within': { outline: '2px solid', outlineColor: 'primary.main', outlineOffset: -1 },
  '& .tiptap': {
    ...CONTENT_STYLES,
    minHeight: 220,
    maxHeight: '60vh',
    overflowY: 'auto',
    p: 2,
    outline: 'none',
  },
  '& .ProseMirror-selectednode': { outline: '3px solid', outlineColor: 'primary.main' },
};

const getHtml = (editor) => (editor.isEmpty ? '' : editor.getHTML());

/** Edits an HTML value. */
export function RichTextInput({
  source,
  label,
  helperText = 'Wordből is bemásolhatja: az alcímek, a felsorolások és a táblázatok megmaradnak.',
}) {
  const { field, fieldState } = useInput({ source, parse: String });
  const notify = useNotify();
  const editor = useEditor({
    extensions: EDITOR_EXTENSIONS,
    content: field.value,
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      transformPastedHTML(clipboardHtml) {
        const { html, omittedImageCount } = preparePastedHtml(clipboardHtml);
        if (omittedImageCount > 0) notify(OMITTED_IMAGES_MESSAGE, { type: 'warning' });
        return html;
      },
    },
    onUpdate: (event) => field.onChange(getHtml(event.editor)),
    onBlur: () => field.onBlur(),
  });

  // The form replaces the value when it loads or merges a record.
  useEffect(() => {
    if (editor.isDestroyed || editor.isFocused || getHtml(editor) === field.value) return;
    editor.commands.setContent(field.value, { emitUpdate: false });
  }, [editor, field.value]);

  return (
    <Box sx={{ my: 1 }}>
      <FormLabel component="div">{label}</FormLabel>
      <Box sx={frameStyle}>
        <EditorToolbar editor={editor} label={label} />
        <EditorContent editor={editor} />
      </Box>
      <FormHelperText error={fieldState.invalid} sx={{ mx: 1.75 }}>
        {fieldState.error?.message ?? helperText}
      </FormHelperText>
    </Box>
  );
}
