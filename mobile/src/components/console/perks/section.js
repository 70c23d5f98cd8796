import { useTranslation } from 'react-i18next';
import { hasExpired, PERK_LENGTHS, perkSchema } from '#rules/perk.js';
import { now } from '../../../services/backend';
import DateField from '../../layout/dateField';
import FormInput from '../../layout/formInput';
import { perkByline } from '../../people/perkByline';
import ArticlePreview from '../shared/publishing/articlePreview';
import PublishedInput from '../shared/publishing/publishedInput';
import { publishingSection } from '../shared/publishing/publishingSection';

function stateOf(perk) {
  if (!perk.published) return 'draft';
  return hasExpired(perk, now()) ? 'expired' : 'published';
}

function PerkFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        form={form}
        name="validUntil"
        as={DateField}
        label={t('publishing.field.validUntil')}
      />
      <PublishedInput form={form} />
    </>
  );
}

export default publishingSection({
  kind: 'perks',
  name: 'ConsolePerks',
  icon: 'pricetag',
  order: 41,
  describe: (perk) => ({ subtitle: perkByline(perk), state: stateOf(perk) }),
  Preview: ({ item }) => <ArticlePreview {...item} byline={perkByline(item)} />,
  schema: perkSchema,
  blank: { vendorName: '', title: '', body: '', validUntil: '', published: false },
  lengths: PERK_LENGTHS,
  Fields: PerkFields,
});
