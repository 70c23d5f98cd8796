import { StyleSheet, View } from 'react-native';
import Portrait from './portrait';

/** Two overlapping portraits, the second in front. A missing member is a silhouette. */
export default function PortraitPair({ members: [behind, inFront], size = 56 }) {
  return (
    <View style={styles.pair}>
      <Portrait member={behind} size={size} ring="card" />
      <Portrait member={inFront} size={size} ring="card" style={{ marginLeft: -size / 4 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
});
