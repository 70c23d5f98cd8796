import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Pinching is the browser's own. A double click or tap enlarges the picture, which then scrolls. */
export default function Zoomable({ tapZoom, children }) {
  const frame = useRef(null);
  const [isZoomed, setZoomed] = useState(false);
  const size = `${(isZoomed ? tapZoom : 1) * 100}%`;

  function centre() {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = frame.current;
    frame.current.scrollTo((scrollWidth - clientWidth) / 2, (scrollHeight - clientHeight) / 2);
  }

  return (
    <View
      ref={frame}
      style={styles.frame}
      onClick={({ detail: clicks }) => clicks === 2 && setZoomed(!isZoomed)}
    >
      <View style={{ width: size, height: size }} onLayout={centre}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'auto', touchAction: 'manipulation', userSelect: 'none' },
});
