import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../../../services/dialogs';

/** Asks before leaving a form with unsaved changes. Leaving while it saves is allowed. */
export function useLeaveGuard({ formState: { isDirty, isSubmitting, isSubmitSuccessful } }) {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
