import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Button from '../layout/button';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';

/** The start of a list of members, with the way to all of it. `name` is a key under `home`. */
export default function HomeSection({ name, query, onSeeAll, controls, children }) {
  const { t } = useTranslation();
  const title = t(`home.${name}.title`);
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <TightText>
        <Row spread>
          <Text variant="heading">{title}</Text>
          <Button
            compact
            variant="quiet"
            title={t('home.seeAll')}
            label={`${t('home.seeAll')}: ${title}`}
            style={styles.seeAll}
            onPress={onSeeAll}
          />
        </Row>
      </TightText>
      {controls}
      <QueryView compact query={query}>
        {({ pages: [{ items }] }) =>
          items.length > 0 ? (
            children(items)
          ) : (
            <Notice tone="neutral" text={t(`home.${name}.empty`)} />
          )
        }
      </QueryView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  seeAll: { marginRight: -space.md },
});
