import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export default function Pages({ ref, onPage, children }) {
  const scroller = useRef(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({
    show: (index) => scroller.current.scrollTo({ x: index * size.width }),
  }));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) => onPage(Math.round(nativeEvent.contentOffset.x / size.width))}
    >
      {children.map((page) => (
        <View key={page.key} style={size}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
