import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { IsDetailPane } from './detailPane';
import { Scroller } from './hooks/useReveal';
import IconButton from './iconButton';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import OfflineBanner from './offlineBanner';
import Row from './row';
import Stack from './stack';
import Text from './text';
import TightText from './tightText';

/**
 * Every screen's frame. `title` is text or an element, and `actions` sit to its right. With `scroll`
 * the children are padded, spaced and kept above the keyboard; `pinned` and `footer` do not scroll.
 * With `shrinks`, children that do their own scrolling end where the keyboard begins.
 * `reading` lets a keyboard scroll children that have no control to focus.
 */
export default function Screen({
  title,
  actions,
  onBack,
  pinned,
  footer,
  scroll,
  shrinks,
  reading,
  ground = 'page',
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef(null);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isTab ? 0 : insets.bottom;
  const isDetailPane = useContext(IsDetailPane);
  const isFoot = useNavigationState(({ routes }) => routes[0].key === route.key);
  const isFirst = isTab || isDetailPane || isFoot;
  const goBack = onBack ?? (isFirst ? null : () => navigation.goBack());
  // Only a view that starts at the top of the window knows, without asking, where the keyboard meets it.
  const Frame = shrinks ? KeyboardAvoidingView : View;

  return (
    <Frame
      style={[styles.fill, { backgroundColor: colors[ground] }]}
      {...(shrinks && { behavior: 'padding', keyboardVerticalOffset: -bottom })}
    >
      <TightText>
        <View style={[styles.top, { paddingTop: insets.top }]}>
          {Boolean(title || goBack || actions) && (
            <Row
              gap="xs"
              style={[
                styles.header,
                !goBack && styles.indented,
                !actions && styles.closed,
                !pinned && styles.ruled,
              ]}
            >
              {goBack && (
                <IconButton
                  icon="chevron-back"
                  label={t('common.back')}
                  color="primary"
                  onPress={goBack}
                />
              )}
              <View style={styles.fill}>
                {typeof title === 'string' ? (
                  <Text variant={goBack ? 'subheading' : 'heading'} numberOfLines={2}>
                    {title}
                  </Text>
                ) : (
                  title
                )}
              </View>
              {actions}
            </Row>
          )}
        </View>
        {pinned}
        {!isDetailPane && <OfflineBanner />}
      </TightText>
      <View style={[styles.fill, !footer && { paddingBottom: bottom }]}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scroller}
            bottomOffset={footerHeight + space.xl}
            tabIndex={reading ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Scroller value={scroller}>{children}</Scroller>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Stack
            gap="sm"
            style={[styles.footer, { paddingBottom: bottom + space.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <TightText>{footer}</TightText>
          </Stack>
        </KeyboardStickyView>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { backgroundColor: colors.card },
  header: { minHeight: 56, padding: space.xs },
  indented: { paddingLeft: space.lg },
  closed: { paddingRight: space.lg },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
