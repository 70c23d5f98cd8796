import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { latestLink } from '../services/links';
import { colors, phoneWidth } from '../theme';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.border,
  },
};

export const navigationRef = createNavigationContainerRef();

/** A screen is { name, path, component, audiences?, first?, tab? }, and is for members unless it says otherwise. */
export const screensFor = (features, audience) =>
  features
    .flatMap(({ screens = [] }) => screens)
    .filter(({ audiences = ['member'] }) => audiences.includes(audience));

export const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** One audience's screens, each with its own address. `whenReady` is mounted once navigation works. */
export default function ScreenStack({ screens, layout, wide, whenReady }) {
  const { t } = useTranslation();
  const [isReady, setReady] = useState(false);
  const initialRouteName = screens.find(({ first }) => first).name;
  const [linking] = useState(() => ({
    prefixes: ['verifiedsingles://'],
    getInitialURL: latestLink,
    config: { path: 'app', initialRouteName, screens: pathsOf(screens) },
  }));

  return (
    <View style={[styles.app, !wide && styles.phone]}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator
          initialRouteName={initialRouteName}
          layout={layout}
          screenOptions={{ headerShown: false }}
        >
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isReady && whenReady}
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, width: '100%', alignSelf: 'center' },
  phone: { maxWidth: phoneWidth },
});
