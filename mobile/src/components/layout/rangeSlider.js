import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, shadow, touchSize } from '../../theme';

const KNOB = 26;
const STEP_OF = {
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// VoiceOver can adjust it only under the older name.
const SLIDER_ROLE =
  Platform.OS === 'ios' ? { accessibilityRole: 'adjustable' } : { role: 'slider' };

const within = (low, high, value) => Math.min(high, Math.max(low, value));

/** Two whole numbers. `labels` names each knob, for a keyboard or a screen reader. */
export default function RangeSlider({ min, max, value, labels, onChange }) {
  const [width, setWidth] = useState(0);
  const drag = useRef(null);
  const unit = Math.max(width - touchSize, 1) / (max - min);
  const ends = value.map((end) => within(min, max, Number(end) || min));
  const [low, high] = ends;

  function move(knob, to) {
    const next = knob === 0 ? [within(min, high, to), high] : [low, within(low, max, to)];
    if (next[knob] !== ends[knob]) onChange(next);
  }

  function grab({ nativeEvent: { locationX, pageX } }) {
    const touched = min + (locationX - touchSize / 2) / unit;
    const knob = touched < (low + high) / 2 ? 0 : 1;
    drag.current = { knob, pageX, from: ends[knob], isStacked: low === high };
    // True keeps a native scroll view from taking the drag.
    return true;
  }

  // By distance moved, so that a touch meant to scroll the page changes nothing.
  function slide({ nativeEvent }) {
    const { pageX, from, isStacked } = drag.current;
    const to = from + Math.round((nativeEvent.pageX - pageX) / unit);
    // Of two knobs in one place, the direction of the drag says which is meant.
    if (isStacked && low === high) drag.current.knob = to < low ? 0 : 1;
    move(drag.current.knob, to);
  }

  function step(knob, name, event) {
    if (!STEP_OF[name]) return;
    event.preventDefault();
    move(knob, ends[knob] + STEP_OF[name]);
  }

  return (
    <View
      style={styles.slider}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={slide}
    >
      <View style={[styles.track, styles.whole]} />
      <View
        style={[
          styles.track,
          styles.chosen,
          { left: touchSize / 2 + (low - min) * unit, width: Math.max(high - low, 0) * unit },
        ]}
      />
      {ends.map((end, knob) => (
        <View
          key={labels[knob]}
          accessible
          focusable
          {...SLIDER_ROLE}
          aria-label={labels[knob]}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={end}
          aria-valuetext={String(end)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={(event) => step(knob, event.nativeEvent.actionName, event)}
          onKeyDown={(event) => step(knob, event.nativeEvent.key, event)}
          style={[styles.handle, { left: (end - min) * unit }]}
        >
          <View style={styles.knob} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: touchSize, pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
  track: { position: 'absolute', top: touchSize / 2 - 2, height: 4, borderRadius: 2 },
  whole: { left: touchSize / 2, right: touchSize / 2, backgroundColor: colors.border },
  chosen: { backgroundColor: colors.primary },
  handle: {
    position: 'absolute',
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.card,
    ...shadow,
  },
});
