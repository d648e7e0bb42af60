import { createContext } from 'react';

/** Tells the surrounding modal whether a nested modal, such as a Select's list, covers it. */
export const ModalCoverContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);
