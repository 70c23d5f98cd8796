import { createContext } from 'react';

export const LARGEST_SCALE = 1.3;

export const TextScaleLimit = createContext(undefined);

/** For bars and grids that cannot scroll or grow: their text follows the phone's size only so far. */
export default function TightText({ children }) {
  return <TextScaleLimit value={LARGEST_SCALE}>{children}</TextScaleLimit>;
}
