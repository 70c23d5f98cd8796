import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../services/dialogs';

/** Asks before leaving a form with unsaved changes. Leaving while it saves is allowed. */
export function useLeaveGuard({ formState: { isDirty, isSubmitting, isSubmitSuccessful } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
