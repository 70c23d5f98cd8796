import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export default function Pages({ ref, onPage, children }) {
  const pager = useRef(null);
  useImperativeHandle(ref, () => ({ show: (index) => pager.current.setPage(index) }));
  return (
    <PagerView
      ref={pager}
      style={styles.fill}
      onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
