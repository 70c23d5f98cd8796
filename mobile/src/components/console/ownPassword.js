import { createContext, useState } from 'react';
import PasswordSheet from '../people/passwordSheet';

export const OpenPasswordSheet = createContext(null);

/** Above the menu that opens the sheet, since that moves when a tablet is turned. */
export default function OwnPassword({ children }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <OpenPasswordSheet value={() => setOpen(true)}>
      {children}
      {isOpen && <PasswordSheet onClose={() => setOpen(false)} />}
    </OpenPasswordSheet>
  );
}
