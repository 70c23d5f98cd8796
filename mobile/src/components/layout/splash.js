import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Logo from './logo';

export default function Splash({ children }) {
  return <View style={styles.splash}>{children ?? <Logo />}</View>;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
});
