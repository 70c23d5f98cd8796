import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashScreen from './src/components/layout/crashScreen';
import DialogHost from './src/components/layout/dialogHost';
import { KeyboardProvider } from './src/components/layout/keyboard';
import Splash from './src/components/layout/splash';
import Root from './src/navigation/root';
import './src/services/appearance';
import { session } from './src/services/backend';
import { deleteTemporaryFiles } from './src/services/cachedFiles';
import { reportCrash } from './src/services/crashReports';
import { restoreLanguage } from './src/services/language';
import { colors, monoFont } from './src/theme';

export default function App() {
  useFonts({ [monoFont]: IBMPlexMono_500Medium });
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    deleteTemporaryFiles().catch(reportCrash);
    Promise.all([session.restore(), restoreLanguage()])
      .catch(reportCrash)
      .finally(() => setRestored(true));
  }, []);

  return (
    <View style={styles.app}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => reportCrash(error)}>
            {isRestored ? <Root /> : <Splash />}
            <DialogHost />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.tint },
});
