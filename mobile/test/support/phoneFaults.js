import { StyleSheet } from 'react-native';
import STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const CHOICES = {
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
};
const WEB_UNIT = /\d(em|rem|vh|vw)\b|^(calc|var)\(|^(fit|min|max)-content$/;

const isWebOnly = ([name, value]) =>
  value !== undefined &&
  (!(name in STYLES) || CHOICES[name]?.includes(value) === false || WEB_UNIT.test(value));

const takesFirstTap = ({ type, props }) =>
  type === 'RCTScrollView' && (props.keyboardShouldPersistTaps ?? 'never') === 'never';

function* faultsOf(node, ancestors) {
  if (typeof node === 'string') {
    if (!ancestors.at(-1).type.endsWith('Text')) yield `"${node}" is outside a Text`;
    return;
  }
  const { type, props, children } = node;
  if (/^[a-z]/.test(type)) yield `<${type}> is a browser's element`;
  for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {}).filter(
    isWebOnly,
  ))
    yield `only a browser knows ${name}: ${value}`;

  const now = props['aria-valuenow'] ?? props.accessibilityValue?.now;
  if (now !== undefined && !Number.isInteger(now)) yield `aria-valuenow ${now} is not whole`;

  // Touches follow React's tree, so a list behind a sheet would spend the tap on closing the keyboard.
  const sheet = ancestors.findLastIndex((ancestor) => ancestor.type === 'Modal');
  if (type === 'TextInput' && sheet >= 0 && ancestors.slice(0, sheet).some(takesFirstTap))
    yield 'a sheet with a field is inside a ScrollView without keyboardShouldPersistTaps';

  for (const child of children ?? []) yield* faultsOf(child, [...ancestors, node]);
}

/** What a browser and Jest accept in a drawn tree, and a phone does not. */
export const phoneFaults = (tree) => [...new Set(faultsOf(tree, []))];
