import { createContext } from 'react';

/** Closes the surrounding Dialog, after asking when it has unsaved changes. */
export const DialogCloseContext = createContext<(() => void) | undefined>(undefined);
