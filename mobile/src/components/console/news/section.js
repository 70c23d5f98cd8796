import { useTranslation } from 'react-i18next';
import { NEWS_LENGTHS, newsSchema } from '#rules/news.js';
import { formatDate } from '../../../services/format';
import FormInput from '../../layout/formInput';
import PhotoField from '../../layout/photoField';
import ArticlePreview from '../shared/publishing/articlePreview';
import PublishedInput from '../shared/publishing/publishedInput';
import { publishingSection } from '../shared/publishing/publishingSection';

const dateOf = ({ publishedAt }) => publishedAt && formatDate(publishedAt);

function NewsFields({ form, upload }) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        form={form}
        name="pictureUrl"
        as={PhotoField}
        label={t('publishing.field.pictureUrl')}
        hint={t('publishing.hint.picture')}
        {...upload}
      />
      <PublishedInput form={form} />
    </>
  );
}

export default publishingSection({
  kind: 'news',
  name: 'ConsoleNews',
  icon: 'newspaper',
  order: 42,
  describe: (item) => ({ subtitle: dateOf(item), state: item.published ? 'published' : 'draft' }),
  Preview: ({ item }) => <ArticlePreview {...item} byline={dateOf(item)} />,
  schema: newsSchema,
  blank: { title: '', body: '', pictureUrl: null, published: false },
  lengths: NEWS_LENGTHS,
  Fields: NewsFields,
});
