import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { lengthOf } from '#rules/text.js';
import { colors, touchSize, type } from '../../theme';
import Field, { inputBox } from './field';
import IconButton from './iconButton';
import Text from './text';

/** `max` shows a counter and stops nothing: maxLength breaks Zhuyin input and emoji. */
export default function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  max,
  secret,
  grow,
  multiline,
  ...input
}) {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  const text = String(value ?? '');
  const counter = max && (
    <Text variant="caption" color={lengthOf(text) > max ? 'danger' : 'muted'} mono>
      {lengthOf(text)}/{max}
    </Text>
  );
  return (
    <Field label={label} hint={hint} error={error} corner={counter} grow={grow}>
      <View style={styles.box}>
        <TextInput
          aria-label={label ?? input.placeholder}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={onChange}
          multiline={multiline}
          secureTextEntry={secret && !isRevealed}
          placeholderTextColor={colors.muted}
          style={[
            inputBox(error),
            styles.input,
            multiline && styles.multiline,
            secret && styles.secret,
          ]}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
        />
        {secret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="primary"
            size={20}
            style={styles.reveal}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { fontSize: type.body.fontSize, color: colors.strong },
  multiline: {
    minHeight: 112,
    textAlignVertical: 'top',
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  secret: { paddingRight: touchSize + 4 },
  reveal: { position: 'absolute', right: 3 },
});
