import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../services/format';
import { useNewsInfiniteQuery } from '../../store/news';
import { radii } from '../../theme';
import ListRow from '../layout/listRow';
import PagedList from '../layout/pagedList';
import Photo from '../layout/photo';
import Screen from '../layout/screen';

export default function NewsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('news.title')}>
      <PagedList
        query={useNewsInfiniteQuery()}
        empty={{ icon: 'newspaper-outline', title: t('news.empty'), text: t('news.emptyText') }}
        renderItem={({ id, title, publishedAt, pictureUrl }) => (
          <ListRow
            title={title}
            subtitle={formatDate(publishedAt)}
            trailing={pictureUrl && <Photo url={pictureUrl} style={styles.picture} />}
            onPress={() => navigation.navigate('NewsItem', { id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: 96, height: 64, borderRadius: radii.control },
});
