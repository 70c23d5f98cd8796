import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CountBadge from '../components/layout/countBadge';
import Icon from '../components/layout/icon';
import { colors, type } from '../theme';
import features from './features';
import { screensFor } from './screenStack';

const Tab = createBottomTabNavigator();

/** A screen's `tab` is { order, title, icon, useBadge? }. */
export const tabScreens = screensFor(features, 'member')
  .filter(({ tab }) => tab)
  .sort((a, b) => a.tab.order - b.tab.order);

const useNoBadge = () => 0;

function TabIcon({ icon, useBadge = useNoBadge, focused, color }) {
  return (
    <View>
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      <CountBadge count={useBadge()} style={styles.badge} />
    </View>
  );
}

export default function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: type.caption,
    // The bar's height is fixed, so larger labels would be cut off.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: 58 + bottom },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {tabScreens.map(({ name, component, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(tab.title),
            // iOS would add English words. Elsewhere the title and the badge are read as they are.
            tabBarAccessibilityLabel: Platform.OS === 'ios' ? t(tab.title) : undefined,
            tabBarIcon: (state) => <TabIcon {...tab} {...state} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -5, left: 16 },
});
