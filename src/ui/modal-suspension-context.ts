import { createContext } from 'react';

/**
 * True while an alarm rings. Sheets and pickers are native windows above every view, so they hide
 * for that time to leave the ring screen on top.
 */
export const ModalSuspensionContext = createContext(false);
