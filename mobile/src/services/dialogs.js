// Alert.alert does nothing on the web, so these are drawn by our own DialogHost everywhere.
import { i18n } from './language';
import { createSignal } from './signal';
import { describeFailure } from './wording';

export const shownDialog = createSignal(null);
export const shownToast = createSignal(null);

/** Resolves to whether they agreed. Takes { title, body?, confirmLabel, cancelLabel?, danger? }. */
export const confirm = (question) => new Promise((answer) => shownDialog.set({ question, answer }));

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discardTitle'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    danger: true,
  });

/** Takes { title or an unseen label, header?, actions: [{ label, icon?, danger?, onPress }] }; false entries are left out. */
export const showMenu = (menu) => shownDialog.set({ menu });

/** A passing note. Options: { actionLabel, onPress }. */
export const toast = (text, options) => shownToast.set({ text, ...options });

/** For a failure that has no field or form to appear beside. */
export const toastFailure = (failure) => toast(describeFailure(failure));
