import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { FocusArea } from '../layout/focus';
import { useIsWide } from '../layout/hooks/useIsWide';
import InboxButton from '../layout/inboxButton';
import Logo from '../layout/logo';
import Row from '../layout/row';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import ConsoleMenu from './consoleMenu';
import { useMenuRoute } from './hooks/useMenuRoute';

/** The sidebar around the console's stack, when there is room for one. */
export default function ConsoleFrame({ state, navigation, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  const current = state.routes[state.index];
  useMenuRoute({ state, navigation, isWide });
  return (
    <View style={styles.frame}>
      {isWide && (
        <View role="navigation" style={[styles.sidebar, { paddingTop: top }]}>
          <TightText>
            <Row style={styles.brand}>
              <Logo size={28} />
              <Text bold style={styles.fill}>
                {t('console.title')}
              </Text>
              <InboxButton />
            </Row>
            <ConsoleMenu
              current={current.name}
              onOpen={(name) => navigation.reset({ routes: [{ name }] })}
            />
          </TightText>
        </View>
      )}
      <FocusArea role="main" shows={current.key} style={styles.fill}>
        {children}
      </FocusArea>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  sidebar: {
    width: 224,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  brand: {
    minHeight: 56,
    paddingLeft: space.lg,
    gap: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  fill: { flex: 1 },
});
