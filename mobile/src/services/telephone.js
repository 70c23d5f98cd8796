import { openURL } from 'expo-linking';
import { toast } from './dialogs';
import { i18n } from './language';

/** A tablet has no dialler, and says so. */
export const dial = (phone) =>
  openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast(i18n.t('centres.cannotCall', { phone })),
  );
