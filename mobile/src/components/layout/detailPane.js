import { createContext } from 'react';

/** True in a detail that has its list beside it, and so needs no Back. */
export const IsDetailPane = createContext(false);
