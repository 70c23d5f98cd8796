import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../store/api';
import Button from '../../../layout/button';

/** A footer's button that opens the longest wait in `query` other than `afterId`, or null if none. */
export function useNextButton(query, afterId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = itemsOf(query).find(({ id }) => id !== afterId);
  if (!next) return null;
  return (
    <Button
      variant="secondary"
      icon="arrow-forward"
      title={t('queues.next')}
      onPress={() => navigation.setParams({ id: next.id })}
    />
  );
}
