import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBar() {
  const { t } = useTranslation();
  const isOffline = useSelector(state => state.connection.isOffline);
  if (!isOffline) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color="caution" />
      <Text variant="tag" color="caution">
        {t('common.errors.unreachable')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.cautionWash },
});
