import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DAILY_SUGGESTIONS } from '#rules/suggestions.js';
import { formatDayTime } from '../../../services/format';
import Button from '../../layout/button';
import Card from '../../layout/card';
import EmptyState from '../../layout/emptyState';
import Notice from '../../layout/notice';
import Row from '../../layout/row';

/** Closes the day's list: when the next one comes and, if this one is short, why. */
export default function EndCard({ list: { items, passed, nextListAt, shortBecause } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hadAny = items.length + passed > 0;
  const link = (title, screen) => (
    <Button
      grow
      compact
      variant="secondary"
      title={title}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Card>
      <EmptyState
        icon={hadAny ? 'moon-outline' : 'leaf-outline'}
        title={t(hadAny ? 'suggestions.end' : 'suggestions.none')}
        text={t('suggestions.next', { when: formatDayTime(nextListAt) })}
      />
      {shortBecause && (
        <Notice text={t(`suggestions.short.${shortBecause}`, { limit: DAILY_SUGGESTIONS })} />
      )}
      <Row align="stretch">
        {link(t('suggestions.changeCriteria'), 'EditCriteria')}
        {link(t('passes.title'), 'Passes')}
      </Row>
    </Card>
  );
}
