import { useTranslation } from 'react-i18next';
import { usePerksInfiniteQuery } from '../../store/perks';
import ListRow from '../layout/listRow';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import { perkByline } from '../people/perkByline';

export default function PerksScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('perks.title')}>
      <PagedList
        query={usePerksInfiniteQuery()}
        empty={{ icon: 'pricetag-outline', title: t('perks.empty'), text: t('perks.emptyText') }}
        renderItem={(perk) => (
          <ListRow
            chevron
            icon="pricetag-outline"
            title={perk.title}
            subtitle={perkByline(perk)}
            onPress={() => navigation.navigate('Perk', { id: perk.id })}
          />
        )}
      />
    </Screen>
  );
}
