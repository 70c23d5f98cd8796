import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';

/** `steps` are { title, text? }. Those before `current` are done; without it, all lie ahead. */
export default function Timeline({ steps, current }) {
  return (
    <View role="list">
      {steps.map(({ title, text }, index) => {
        const [isDone, isCurrent, isLast] = [
          index < current,
          index === current,
          index === steps.length - 1,
        ];
        return (
          <Row
            key={title}
            gap="md"
            align="stretch"
            role="listitem"
            aria-current={isCurrent ? 'step' : undefined}
          >
            <View style={styles.rail}>
              <View style={[styles.dot, isDone && styles.done, isCurrent && styles.current]}>
                {isDone ? (
                  <Icon name="checkmark" size={16} color="inverse" />
                ) : (
                  <TightText>
                    <Text variant="caption" color="primaryStrong" mono>
                      {index + 1}
                    </Text>
                  </TightText>
                )}
              </View>
              {!isLast && <View style={[styles.line, isDone && styles.done]} />}
            </View>
            <Stack gap="xs" grow style={!isLast && styles.words}>
              <Text
                bold={isCurrent || current === undefined}
                color={index > current ? 'muted' : 'strong'}
              >
                {title}
              </Text>
              {Boolean(text) && (
                <Text variant="small" color="body">
                  {text}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  dot: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.tint },
  words: { paddingBottom: space.lg },
});
