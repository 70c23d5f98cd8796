import joiningTours from './joining.js';
import consoleTours from './console.js';
import datingTours from './dating.js';
import memberTours from './member.js';

/**
 * A tour is one account's walk through its `shots`, each made by `screens` or `shot`.
 *   as         a sample sign-in, such as 'woman'; a tour with no account is a guest's
 *   arrange    async (stage) => ({ account?, ids? }), for a tour that needs data of its own
 *   trouble    'error' (the server fails), 'empty' (no list has anything in it) or 'offline'
 *   largeText  text at 200%
 *   audience   'suspended', whose addresses open screens of their own
 *   wide       also at a desktop's size
 * Tours run side by side, so one that saves anything does it on accounts of its own.
 */
export default [joiningTours, memberTours, datingTours, consoleTours]
  .flatMap(Object.entries)
  .map(([title, tour]) => ({ title, ...tour }));
