import { confirm } from '../../services/dialogs';
import { i18n } from '../../services/language';
import { signOut } from '../../store/me';

/** Asks first, since signing out erases drafts and unsent messages. */
export async function askToSignOut() {
  const question = {
    title: i18n.t('settings.signOutTitle'),
    body: i18n.t('settings.signOutText'),
    confirmLabel: i18n.t('common.signOut'),
  };
  if (await confirm(question)) await signOut();
}
