import { snapToGrid } from '#rules/position.js';
import { SECOND } from '#rules/time.js';
import { askPermission, checkPermission, readCoordinates } from './devicePosition';

const TIME_LIMIT = 15 * SECOND;

/**
 * Gives { state, position? }, where `state` is found, undetermined, denied or failed. The member is
 * asked for permission only with `mayAsk`. The exact position goes no further than here.
 */
export async function locate({ mayAsk }) {
  let timer;
  try {
    const permission = await (mayAsk ? askPermission() : checkPermission());
    if (permission !== 'granted') return { state: permission };
    const tooSlow = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new Error('No position in time.')), TIME_LIMIT);
    });
    const { latitude, longitude } = await Promise.race([readCoordinates({ mayAsk }), tooSlow]);
    return { state: 'found', position: snapToGrid({ lat: latitude, lng: longitude }) };
  } catch (error) {
    return { state: error.isDenial ? 'denied' : 'failed' };
  } finally {
    clearTimeout(timer);
  }
}
