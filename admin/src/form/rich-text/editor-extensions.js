import { Image } from '@tiptap/extension-image';
import { TableKit } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';

export const STORED_IMAGE_SELECTOR = 'img[src*="/images/"][src$="/full.webp"]';

/** What the editor can hold. It matches the server's allow-list, so saving changes nothing. */
export const EDITOR_EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [2, 3] },
    link: { openOnClick: false, defaultProtocol: 'https' },
    code: false,
    codeBlock: false,
    trailingNode: false,
  }),
  Image.extend({ parseHTML: () => [{ tag: STORED_IMAGE_SELECTOR }] }),
  TableKit,
];
