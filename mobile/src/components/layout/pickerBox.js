import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inputBox } from './field';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** Looks like an input, and opens a picker. */
export default function PickerBox({ label, text, icon, error, ...props }) {
  const { t } = useTranslation();
  const shown = text || t('common.choose');
  return (
    <Touchable label={`${label}: ${shown}`} style={[inputBox(error), styles.box]} {...props}>
      <Text color={text ? 'strong' : 'muted'}>{shown}</Text>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
