import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAILY_SUGGESTIONS } from '#rules/suggestions.js';
import { formatDay } from '../../../services/format';
import Button from '../../layout/button';
import Card from '../../layout/card';
import EmptyState from '../../layout/emptyState';
import Notice from '../../layout/notice';
import Row from '../../layout/row';
import Stack from '../../layout/stack';

/** Closes the day's list: when the next one comes and, if this one is short, why. */
export default function EndCard({ list: { items, passed, nextListAt, shortBecause } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hadAny = items.length + passed > 0;
  const link = (title, screen) => (
    <Button
      compact
      variant="secondary"
      title={title}
      style={styles.link}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Card padding="none">
      <EmptyState
        icon={hadAny ? 'moon-outline' : 'leaf-outline'}
        title={t(hadAny ? 'suggestions.end' : 'suggestions.none')}
        text={t('suggestions.next', { day: formatDay(nextListAt) })}
      >
        <Stack gap="sm" style={styles.next}>
          {shortBecause && (
            <Notice text={t(`suggestions.short.${shortBecause}`, { limit: DAILY_SUGGESTIONS })} />
          )}
          <Row wrap>
            {link(t('suggestions.changeCriteria'), 'EditCriteria')}
            {link(t('passes.title'), 'Passes')}
          </Row>
          <Button
            compact
            variant="quiet"
            icon="search"
            title={t('suggestions.searchInstead')}
            onPress={() => navigation.setParams({ pane: 'search' })}
          />
        </Stack>
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  next: { alignSelf: 'stretch' },
  link: { flexGrow: 1 },
});
