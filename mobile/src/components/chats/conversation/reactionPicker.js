import { StyleSheet } from 'react-native';
import { REACTIONS } from '#rules/chat.js';
import { shownDialog } from '../../../services/dialogs';
import { colors, space, touchSize } from '../../../theme';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import TightText from '../../layout/tightText';
import Touchable from '../../layout/touchable';

/** Heads a message's menu. Choosing the `chosen` emoji again takes it away. */
export default function ReactionPicker({ summary, chosen, onChoose }) {
  function choose(emoji) {
    shownDialog.set(null);
    onChoose(emoji === chosen ? null : emoji);
  }

  return (
    <Stack style={styles.picker}>
      <Text variant="small" color="body" numberOfLines={2}>
        {summary}
      </Text>
      {onChoose && (
        <TightText>
          <Row spread gap="none">
            {REACTIONS.map((emoji) => (
              <Touchable
                key={emoji}
                role="radio"
                aria-checked={emoji === chosen}
                style={[styles.emoji, emoji === chosen && styles.chosen]}
                onPress={() => choose(emoji)}
              >
                <Text variant="heading" role={undefined}>
                  {emoji}
                </Text>
              </Touchable>
            ))}
          </Row>
        </TightText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: space.sm },
  emoji: {
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: touchSize / 2,
    backgroundColor: colors.fill,
  },
  chosen: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
});
