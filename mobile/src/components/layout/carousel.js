import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import IconButton from './iconButton';
import Pages from './pages';

/** Swipes through an array of keyed pages. `style` gives its size; the arrows serve a mouse or a screen reader. */
export default function Carousel({ style, children }) {
  const { t } = useTranslation();
  const pages = useRef(null);
  const [index, setIndex] = useState(0);
  return (
    <View style={[styles.frame, style]}>
      <Pages ref={pages} onPage={setIndex}>
        {/* Distant pages wait, so that a list of cards does not download every photo of each. */}
        {children.map((page, position) =>
          Math.abs(position - index) <= 1 ? page : <View key={page.key} />,
        )}
      </Pages>
      {index > 0 && (
        <IconButton
          icon="chevron-back"
          size={22}
          color="inverse"
          label={t('common.previous')}
          style={[styles.arrow, styles.left]}
          onPress={() => pages.current.show(index - 1)}
        />
      )}
      {index < children.length - 1 && (
        <IconButton
          icon="chevron-forward"
          size={22}
          color="inverse"
          label={t('common.next')}
          style={[styles.arrow, styles.right]}
          onPress={() => pages.current.show(index + 1)}
        />
      )}
      {children.length > 1 && (
        <View style={styles.marks}>
          {children.map((page, position) => (
            <View key={page.key} style={[styles.mark, position === index && styles.current]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  arrow: { position: 'absolute', top: '50%', marginTop: -22, backgroundColor: colors.veil },
  left: { left: space.xs },
  right: { right: space.xs },
  marks: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    flexDirection: 'row',
    gap: space.xs,
    padding: space.xs,
    borderRadius: 7,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  mark: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.card, opacity: 0.55 },
  current: { width: 16, opacity: 1 },
});
