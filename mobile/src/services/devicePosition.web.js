import { MINUTE } from '#rules/time.js';
import { confirm } from './dialogs';
import { i18n } from './language';

// Some browsers cannot be asked, or go on saying "prompt" after the member has answered.
let lastAnswer = 'undetermined';

export async function checkPermission() {
  const permission = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => null);
  return ['granted', 'denied'].includes(permission?.state) ? permission.state : lastAnswer;
}

/** A browser asks when the position is read, so a denial comes from `readCoordinates`. */
export const askPermission = async () => 'granted';

export const readCoordinates = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        lastAnswer = 'granted';
        resolve(coords);
      },
      ({ code, PERMISSION_DENIED }) => {
        if (code === PERMISSION_DENIED) lastAnswer = 'denied';
        reject(Object.assign(new Error('No position.'), { isDenial: code === PERMISSION_DENIED }));
      },
      { maximumAge: MINUTE },
    ),
  );

/** A page cannot open the browser's settings, so it says where they are. */
export async function openPermissionSettings() {
  const isDone = await confirm({
    title: i18n.t('nearby.browserTitle'),
    body: i18n.t('nearby.browserSteps'),
    confirmLabel: i18n.t('nearby.reload'),
  });
  if (isDone) window.location.reload();
}
