import { useTranslation } from 'react-i18next';
import { choicesOf } from '../../services/wording';
import { useOperatorQuery } from '../../store/account';
import Card from '../layout/card';
import { LEGAL_PAGES } from '../layout/legalLinks';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import Segmented from '../layout/segmented';
import Stack from '../layout/stack';
import Text from '../layout/text';

export default function LegalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const operator = useOperatorQuery();
  const page = LEGAL_PAGES.find((name) => name === route.params?.page) ?? LEGAL_PAGES[0];
  const sections = Object.values(t(`legal.${page}.sections`, { returnObjects: true }));
  const pages = (
    <Segmented
      choices={choicesOf('legal.tab', LEGAL_PAGES)}
      value={page}
      onChange={(next) => navigation.setParams({ page: next })}
    />
  );

  return (
    <Screen key={page} scroll reading ground="card" title={t(`legal.${page}.title`)} pinned={pages}>
      {sections.map(({ heading, text }) => (
        <Stack key={heading} gap="xs">
          <Text variant="subheading">{heading}</Text>
          <Text color="body" selectable>
            {text}
          </Text>
        </Stack>
      ))}
      <Card title={t('legal.operator')}>
        <QueryView compact query={operator}>
          {({ name, contact }) => (
            <Text
              color="body"
              selectable
            >{`${name ?? t('common.appName')}\n${contact ?? t('legal.contactInApp')}`}</Text>
          )}
        </QueryView>
      </Card>
    </Screen>
  );
}
