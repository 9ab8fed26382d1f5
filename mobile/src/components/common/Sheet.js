// A bottom sheet. The back button, Escape and a tap outside all close it.
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxScales, radius, sizes, space } from '../../config/theme';
import { IconButton } from './Button';
import { Fill, Row, ScrollPage } from './Layout';
import { Overlay } from './Overlay';
import { ScreenFooter } from './Screen';
import { Text } from './Text';

/** Render it only while it is open. A sheet that `holdsList` is tall and leaves scrolling to the list. */
export function Sheet({ title, onClose, holdsList, footer, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.backdrop, { paddingTop: top + space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, holdsList && styles.tall, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Fill style={styles.title}>
              <Text
                variant="heading"
                role="heading"
                aria-level={2}
                maxScale={maxScales.header}
                numberOfLines={2}
              >
                {title}
              </Text>
            </Fill>
            <IconButton label={t('common.close')} icon="close" color="muted" onPress={onClose} />
          </Row>
          {holdsList ? (
            <Fill style={styles.list}>{children}</Fill>
          ) : (
            <ScrollPage>{children}</ScrollPage>
          )}
          {footer && <ScreenFooter>{footer}</ScreenFooter>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1 },
  list: { backgroundColor: colors.page },
  title: { paddingVertical: space.sm },
  header: {
    padding: space.xs,
    paddingLeft: space.md,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.sand,
  },
});
