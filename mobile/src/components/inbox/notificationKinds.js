import { createContext } from 'react';

/** Every feature's `notifications`, by kind. */
export const NotificationKinds = createContext({});
