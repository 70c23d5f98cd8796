import { useTranslation } from 'react-i18next';
import { confirm, toast, toastFailure } from '../../../services/dialogs';
import { useSetBlockMutation } from '../../../store/relations';

/** Gives `block({ id, nickname })`, which asks first and resolves to whether it was done. */
export function useBlock() {
  const { t } = useTranslation();
  const [setBlock] = useSetBlockMutation();
  return async ({ id, nickname }) => {
    const question = {
      title: t('people.blockTitle', { nickname }),
      body: t('people.blockText'),
      confirmLabel: t('people.block'),
      danger: true,
    };
    if (!(await confirm(question))) return false;
    const { error } = await setBlock({ id, on: true });
    if (error) toastFailure(error);
    else toast(t('people.blocked', { nickname }));
    return !error;
  };
}
