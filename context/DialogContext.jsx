import { createContext, use, useState } from 'react';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);

  const showDialog = (options) =>
    new Promise((resolve) => {
      const dialog = {
        ...options,
        closeDialog(isConfirmed) {
          setDialogs((queue) => queue.filter((entry) => entry !== dialog));
          resolve(isConfirmed);
        },
      };
      setDialogs((queue) => [...queue, dialog]);
    });

  return <DialogContext value={{ activeDialog: dialogs[0], showDialog }}>{children}</DialogContext>;
}

/**
 * `showDialog({ title, message, icon, confirmLabel, cancelLabel, isDestructive })` resolves to true
 * when the user confirms. Without `confirmLabel`, the dialog has one button that dismisses it.
 */
export const useDialog = () => use(DialogContext);
