import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSuggestionProgressQuery } from '../../store/suggestions';
import { colors, radii, space } from '../../theme';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import ListRow from '../layout/listRow';
import Stack from '../layout/stack';

export default function SuggestionsEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSuggestionProgressQuery();
  useStayFresh(query);
  const unseen = query.data?.unseen ?? null;
  const state = unseen === null ? 'fresh' : unseen > 0 ? 'unseen' : 'done';
  return (
    <Stack style={styles.entry}>
      <ListRow
        flush
        chevron
        selected
        icon="sparkles"
        title={t('suggestions.entry.title')}
        subtitle={t(`suggestions.entry.${state}`, { unseen })}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Discover', params: { pane: 'suggested' } })
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, borderRadius: radii.card, backgroundColor: colors.tint },
});
