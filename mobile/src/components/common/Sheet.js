// A bottom sheet. The back button, Escape and a tap outside all close it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxScales, radius, sizes, space } from '../../config/theme';
import { Backdrop } from './Backdrop';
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
      <Backdrop onPress={onClose} style={[styles.atBottom, { paddingTop: top + space.xl }]}>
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
      </Backdrop>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  atBottom: { justifyContent: 'flex-end' },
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
