import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '#rules/time.js';
import { colors } from '../../theme';
import Loading from './loading';
import Logo from './logo';

/** The logo alone looks stuck on a weak signal, but a spinner at once would flash at every start. */
function Waiting() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SECOND);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Logo />
      <View style={styles.below}>{isSlow && <Loading />}</View>
    </View>
  );
}

export default function Splash({ children }) {
  return <View style={styles.splash}>{children ?? <Waiting />}</View>;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
  below: { position: 'absolute', top: '100%', left: 0, right: 0 },
});
