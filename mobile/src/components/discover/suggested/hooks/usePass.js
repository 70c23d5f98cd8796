import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '../../../../services/dialogs';
import { useSetPassMutation } from '../../../../store/suggestions';

export function usePass({ id, nickname }) {
  const { t } = useTranslation();
  const [setPass] = useSetPassMutation();
  const undo = () => setPass({ id, on: false }).unwrap().catch(toastFailure);

  return async function pass() {
    const { error } = await setPass({ id, on: true });
    if (error) return toastFailure(error);
    toast(t('suggestions.passed', { nickname }), {
      actionLabel: t('suggestions.undo'),
      onPress: undo,
    });
  };
}
