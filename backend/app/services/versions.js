import { conflict } from '../errors.js';

/** The version that saving makes of a locked row. `seen`, if given, is the one that was edited. */
export function nextVersion({ version }, seen = version) {
  if (seen !== version) throw conflict('editedMeanwhile', 'Someone else has saved this since.');
  return version + 1;
}
