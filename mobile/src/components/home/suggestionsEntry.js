import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSuggestionProgressQuery } from '../../store/suggestions';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import HomeEntry from './homeEntry';

export default function SuggestionsEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSuggestionProgressQuery();
  useStayFresh(query);
  const unseen = query.data?.unseen ?? null;
  const state = unseen === null ? 'fresh' : unseen > 0 ? 'unseen' : 'done';
  return (
    <HomeEntry
      icon="sparkles"
      title={t('suggestions.entry.title')}
      subtitle={t(`suggestions.entry.${state}`, { unseen })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Discover', params: { pane: 'suggested' } })
      }
    />
  );
}
