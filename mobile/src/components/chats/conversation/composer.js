import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { MESSAGE_LENGTH } from '#rules/chat.js';
import { lengthOf } from '#rules/text.js';
import { toastFailure } from '../../../services/dialogs';
import { pickPhotos } from '../../../services/photos';
import { describeFieldError } from '../../../services/wording';
import { colors, space, touchSize, type } from '../../../theme';
import { useSignal } from '../../layout/hooks/useSignal';
import IconButton from '../../layout/iconButton';
import Row from '../../layout/row';
import Text from '../../layout/text';
import { useChat } from '../hooks/useChat';
import { composerKeys } from '../utils/gestures';
import Quote from './quote';

const PHOTOS_AT_ONCE = 5;
const LINE = 22;
const PADDING = (touchSize - LINE) / 2;
// Part of the padding is a border, so that long text scrolls clear of the rounded edge.
const RIM = space.xs;
const COUNTER_FROM = 0.9 * MESSAGE_LENGTH.max;

/** The only part of the screen that watches the draft, so a keystroke redraws nothing else. */
export default function Composer({ thread, member }) {
  const { t } = useTranslation();
  const chat = useChat();
  const input = useRef(null);
  const { memberId } = thread;
  const { text, replyTo } = useSignal(thread.draft);
  const [refused, setRefused] = useState(null);
  const length = lengthOf(text);
  // iOS would keep the height of the message just sent.
  const oneLine = { maxHeight: LINE * useWindowDimensions().fontScale + 2 * PADDING };
  const refusal = refused?.text === text && describeFieldError(refused.code);

  useEffect(() => {
    if (replyTo) input.current.focus();
  }, [replyTo]);

  function send() {
    if (length === 0) return;
    const code = chat.sendDraft(memberId);
    setRefused(code ? { code, text } : null);
  }

  function pressSend() {
    send();
    input.current.focus();
  }

  const sendPhotos = () =>
    pickPhotos(PHOTOS_AT_ONCE).then(
      (photos) => photos.forEach((photo) => chat.sendPhoto(memberId, photo)),
      toastFailure,
    );

  return (
    <View style={styles.composer}>
      {replyTo && (
        <Row gap="xs" style={styles.above}>
          <Quote quote={replyTo} member={member} />
          <IconButton
            icon="close"
            label={t('chat.cancelReply')}
            color="muted"
            onPress={() => chat.replyTo(memberId, null)}
          />
        </Row>
      )}
      {Boolean(refusal || length > COUNTER_FROM) && (
        <Row spread style={styles.above}>
          <Text role="alert" variant="small" color="danger">
            {refusal}
          </Text>
          <Text variant="caption" color={length > MESSAGE_LENGTH.max ? 'danger' : 'muted'} mono>
            {length}/{MESSAGE_LENGTH.max}
          </Text>
        </Row>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('chat.sendPhoto')}
          color="primary"
          onPress={sendPhotos}
        />
        <TextInput
          ref={input}
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={(typed) => chat.type(memberId, typed)}
          style={[styles.input, Platform.OS === 'ios' && !text && oneLine]}
          {...composerKeys(send)}
        />
        <IconButton
          icon="arrow-up"
          size={22}
          label={t('common.send')}
          color="inverse"
          disabled={length === 0}
          style={styles.send}
          onPress={pressSend}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  above: { paddingLeft: space.sm },
  input: {
    flex: 1,
    minHeight: touchSize,
    maxHeight: 132,
    paddingHorizontal: space.lg - RIM,
    paddingTop: PADDING - RIM,
    paddingBottom: PADDING - RIM,
    borderWidth: RIM,
    borderColor: colors.fill,
    borderRadius: touchSize / 2,
    fontSize: type.body.fontSize,
    lineHeight: LINE,
    color: colors.strong,
    backgroundColor: colors.fill,
    // A phone's input grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content', outlineColor: colors.primary } }),
  },
  send: { marginLeft: space.xs, backgroundColor: colors.primary },
});
