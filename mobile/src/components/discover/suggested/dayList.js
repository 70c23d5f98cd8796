import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import ListCell from '../../layout/listCell';
import TightText from '../../layout/tightText';
import DayProgress from './dayProgress';
import EndCard from './endCard';
import { useSeenCards } from './hooks/useSeenCards';
import SuggestionCard from './suggestionCard';

// About two cards, so that their photos have loaded before they scroll in.
const DRAWN_AHEAD = 1500;

const renderCard = ({ item }) => (
  <View style={styles.place}>
    <SuggestionCard card={item} />
  </View>
);

export default function DayList({ list, fetchedAt }) {
  const { items, passed } = list;
  const { seen, listProps } = useSeenCards(items, fetchedAt);
  return (
    <>
      <TightText>
        <DayProgress seen={seen + passed} total={items.length + passed} />
      </TightText>
      <FlashList
        data={items}
        keyExtractor={({ member }) => member.id}
        renderItem={renderCard}
        drawDistance={DRAWN_AHEAD}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<EndCard list={list} />}
        contentContainerStyle={styles.list}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  place: { paddingBottom: space.lg },
});
