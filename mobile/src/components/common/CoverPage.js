import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { ScrollPage, Stack } from './Layout';
import { Text } from './Text';

/** A full green page that is shown instead of the app: an icon and a title above a card. */
export function CoverPage({ icon, title, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollPage contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}>
        <Stack gap="sm" style={styles.heading}>
          <Icon name={icon} size={sizes.iconHero} color="onPrimary" />
          <Text variant="title" color="onPrimary" role="heading" isCentered>
            {title}
          </Text>
        </Stack>
        {children}
      </ScrollPage>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  heading: { alignItems: 'center' },
});
