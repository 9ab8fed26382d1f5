// The frame of every screen: green header, offline bar, safe areas and room for the keyboard.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxScales, radius, sizes, space } from '../../config/theme';
import { useToastsUnderHeader } from '../../hooks/common/useToastsUnderHeader';
import { shieldLastTap } from '../../services/tapShield';
import { IconButton } from './Button';
import { Fill } from './Layout';
import { OfflineBar } from './OfflineBar';
import { Text } from './Text';

/** `actions` are {label, icon, onPress} for the header; `footer` stays above the keyboard. */
export function Screen({ title, subtitle, isTab, actions = [], footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasBack = !isTab && navigation.canGoBack();
  const buttons = actions.filter(Boolean);
  const noteHeader = useToastsUnderHeader();
  function goBack() {
    // The screen underneath has its own Back in the same place.
    shieldLastTap();
    navigation.goBack();
  }
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose room would otherwise stay as a gap above it.
      keyboardVerticalOffset={isTab ? 0 : -bottom}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.header, isTab && styles.tabHeader, { paddingTop: top }]}>
        <View
          style={[
            styles.headerRow,
            !hasBack && styles.withoutBack,
            buttons.length === 0 && styles.withoutActions,
          ]}
        >
          {hasBack && (
            <IconButton
              label={t('common.back')}
              icon="arrow-left"
              color="onPrimary"
              onPress={goBack}
            />
          )}
          <Fill>
            <Text
              variant={isTab ? 'title' : 'heading'}
              color="onPrimary"
              role="heading"
              aria-level={1}
              maxScale={maxScales.header}
              numberOfLines={2}
            >
              {title}
            </Text>
            {(isTab || subtitle) && (
              <Text
                variant="detail"
                color="onPrimaryMuted"
                maxScale={maxScales.header}
                numberOfLines={isTab ? 1 : 2}
              >
                {subtitle || '\u00a0'}
              </Text>
            )}
          </Fill>
          {buttons.map(action => (
            <IconButton key={action.icon} color="onPrimary" {...action} />
          ))}
        </View>
      </View>
      <OfflineBar />
      <Fill style={!isTab && { paddingBottom: bottom }} onLayout={noteHeader}>
        <Fill>{children}</Fill>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </Fill>
    </KeyboardAvoidingView>
  );
}

export function ScreenFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.primary },
  tabHeader: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    paddingBottom: space.sm,
  },
  headerRow: {
    minHeight: sizes.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  withoutBack: { paddingLeft: space.md, paddingTop: space.md },
  withoutActions: { paddingRight: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: sizes.line,
    borderTopColor: colors.sand,
  },
});
