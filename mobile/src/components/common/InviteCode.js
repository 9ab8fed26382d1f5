import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { copyText } from '../../services/device/clipboard';
import { canShare, shareText } from '../../services/device/sharing';
import { toast, toastError } from '../../services/feedback';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** A code to read out, copy, or share inside `message`. */
export function InviteCode({ code, message }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" wraps style={styles.box}>
      <Text variant="title" color="primary" selectable style={styles.code}>
        {code}
      </Text>
      <Row gap="xxs">
        <IconButton
          label={t('common.copy')}
          icon="content-copy"
          onPress={() => copyText(code).then(() => toast(t('common.copied')), toastError)}
        />
        {canShare && (
          <IconButton
            label={t('common.share')}
            icon="share-variant"
            onPress={() => shareText(message).catch(toastError)}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'flex-end',
    backgroundColor: colors.selected,
    borderRadius: radius.field,
    padding: space.xs,
    paddingLeft: space.md,
  },
  code: { flexGrow: 1, letterSpacing: space.xxs },
});
