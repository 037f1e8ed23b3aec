import BoldIcon from '@mui/icons-material/FormatBoldRounded';
import ClearIcon from '@mui/icons-material/FormatClearRounded';
import ItalicIcon from '@mui/icons-material/FormatItalicRounded';
import BulletListIcon from '@mui/icons-material/FormatListBulletedRounded';
import OrderedListIcon from '@mui/icons-material/FormatListNumberedRounded';
import QuoteIcon from '@mui/icons-material/FormatQuoteRounded';
import DeleteTableIcon from '@mui/icons-material/GridOffRounded';
import HeadingIcon from '@mui/icons-material/TitleRounded';
import UndoIcon from '@mui/icons-material/UndoRounded';
import { Box } from '@mui/material';
import { useEditorState } from '@tiptap/react';
import { ImageButton } from './ImageButton.jsx';
import { LinkButton } from './LinkButton.jsx';
import { ToolbarButton } from './ToolbarButton.jsx';

// `format` is the node or mark that a command toggles.
const COMMANDS = [
  {
    label: 'Alcím',
    icon: HeadingIcon,
    format: 'heading',
    name: 'toggleHeading',
    options: { level: 2 },
  },
  { label: 'Félkövér', icon: BoldIcon, format: 'bold', name: 'toggleBold' },
  { label: 'Dőlt', icon: ItalicIcon, format: 'italic', name: 'toggleItalic' },
  { label: 'Felsorolás', icon: BulletListIcon, format: 'bulletList', name: 'toggleBulletList' },
  { label: 'Számozás', icon: OrderedListIcon, format: 'orderedList', name: 'toggleOrderedList' },
  { label: 'Idézet', icon: QuoteIcon, format: 'blockquote', name: 'toggleBlockquote' },
  { label: 'Formázás törlése', icon: ClearIcon, name: 'unsetAllMarks' },
  { label: 'Visszavonás', icon: UndoIcon, name: 'undo' },
];
const DELETE_TABLE_COMMAND = {
  label: 'Táblázat törlése',
  icon: DeleteTableIcon,
  name: 'deleteTable',
};
const FORMATS = ['table', ...COMMANDS.flatMap(({ format }) => format ?? [])];

export function EditorToolbar({ editor, label }) {
  const activeFormats = useEditorState({
    editor,
    selector: (state) => FORMATS.filter((format) => state.editor.isActive(format)),
  });

  const renderCommand = ({ format, name, options, ...buttonProps }) => (
    <ToolbarButton
      key={name}
      isActive={format && activeFormats.includes(format)}
      onClick={() => editor.chain().focus()[name](options).run()}
      {...buttonProps}
    />
  );

  return (
    <Box
      role="group"
      aria-label={`Formázás: ${label}`}
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 0.25,
        p: 0.75,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      {COMMANDS.map(renderCommand)}
      <LinkButton editor={editor} />
      <ImageButton editor={editor} />
      {activeFormats.includes('table') && renderCommand(DELETE_TABLE_COMMAND)}
    </Box>
  );
}
