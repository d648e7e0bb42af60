import { createContext } from 'react';

/**
 * True where a control is as wide as its content. Its children must not grow there: unlike a browser,
 * React Native gives a row with growing children all of the available width.
 */
export const ContentSizedContext = createContext(false);
