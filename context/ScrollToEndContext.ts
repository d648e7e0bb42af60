import { createContext } from 'react';

/** Scrolls the surrounding pane to its end. It is null outside a pane's scrolling content. */
export const ScrollToEndContext = createContext<(() => void) | null>(null);
