import { useTranslation } from 'react-i18next';
import { formatDate } from '../../services/format';
import { useNewsItemQuery } from '../../store/news';
import Article from '../layout/article';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';

export default function NewsItemScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen scroll reading ground="card" title={t('news.title')}>
      <QueryView query={useNewsItemQuery(route.params.id)}>
        {(item) => <Article {...item} byline={formatDate(item.publishedAt)} />}
      </QueryView>
    </Screen>
  );
}
