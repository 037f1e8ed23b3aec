import LinkIcon from '@mui/icons-material/LinkRounded';
import { useState } from 'react';
import { TextPromptDialog } from './TextPromptDialog.jsx';
import { ToolbarButton } from './ToolbarButton.jsx';
import { parseLinkAddress } from './link-address.js';

export function LinkButton({ editor }) {
  const [isOpen, setIsOpen] = useState(false);

  function applyLink(text) {
    const href = parseLinkAddress(text);
    if (text.trim() && !href) return 'Webcímet, e-mail-címet vagy telefonszámot írjon be.';
    const chain = editor.chain().focus().extendMarkRange('link');
    if (!href) chain.unsetLink();
    else if (editor.isActive('link') || !editor.state.selection.empty) chain.setLink({ href });
    else chain.insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] });
    chain.run();
  }

  return (
    <>
      <ToolbarButton label="Hivatkozás" icon={LinkIcon} onClick={() => setIsOpen(true)} />
      {isOpen && (
        <TextPromptDialog
          title="Hivatkozás"
          label="Webcím, e-mail-cím vagy telefonszám"
          helperText="A hivatkozás eltávolításához hagyja üresen."
          initialText={editor.getAttributes('link').href}
          onSubmit={applyLink}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
