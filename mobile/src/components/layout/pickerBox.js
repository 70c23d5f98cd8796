import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { inputBox } from './field';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** Looks like an input, and opens a picker. */
export default function PickerBox({ label, text, icon, error, onPress, ...props }) {
  const { t } = useTranslation();
  const shown = text || t('common.choose');

  function open() {
    // The field before would otherwise bring its keyboard back when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={`${label}: ${shown}`}
      style={[inputBox(error), styles.box]}
      onPress={open}
      {...props}
    >
      <Text color={text ? 'strong' : 'muted'}>{shown}</Text>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
