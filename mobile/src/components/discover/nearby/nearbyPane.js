import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { openPermissionSettings } from '../../../services/devicePosition';
import Button from '../../layout/button';
import EmptyState from '../../layout/emptyState';
import Loading from '../../layout/loading';
import NearbyList from './nearbyList';
import { usePosition } from './usePosition';

export default function NearbyPane() {
  const { t } = useTranslation();
  const { state, position, ask } = usePosition();
  if (state === 'locating') return <Loading />;
  if (state === 'found') return <NearbyList position={position} />;

  const retry = { title: t('common.retry'), onPress: ask };
  const action = {
    undetermined: { title: t('nearby.allow'), variant: 'primary', onPress: ask },
    denied: { title: t('nearby.openSettings'), role: 'link', onPress: openPermissionSettings },
    failed: retry,
  }[state];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="location-outline"
        title={t(`nearby.${state}.title`)}
        text={t(`nearby.${state}.text`)}
        action={action}
      >
        {state === 'denied' && <Button variant="quiet" {...retry} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
