import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { space } from '../../theme';

/** For a panel that the keyboard makes shorter: iOS would leave the focused field out of sight. */
export default function ShrinkingScrollView(props) {
  const scroller = useRef(null);
  const content = useRef(null);
  const scrolled = useRef(0);

  function revealFocused({ nativeEvent: { layout } }) {
    function reveal(left, top, width, height) {
      const y = Math.min(top, top + height + space.xl - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    }
    // It fails for a field outside this view, which is not ours to reveal.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {});
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocused}
      {...props}
    />
  );
}
