// The thin bar under every header: the connection, the age of what is shown, and waiting edits.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { sizes, space, tones } from '../../config/theme';
import { useLastUpdated } from '../../hooks/common/useOffline';
import { useEdits, useLostEdits } from '../../hooks/offline/useEdits';
import { useOvertakenEdits } from '../../hooks/offline/useOvertakenEdits';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Icon } from './Icon';
import { Fill, Row } from './Layout';
import { Text } from './Text';

function Bar({ tone = 'caution', icon, title, detail, onPress, actionIcon = 'chevron-right' }) {
  const content = (
    <Row style={[styles.bar, onPress && styles.tappable]}>
      <Icon name={icon} size={sizes.iconSmall} color={tone} />
      <Fill style={styles.words}>
        <Text variant="tag" color={tone} style={styles.text}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={tone} style={styles.text}>
            {detail}
          </Text>
        )}
      </Fill>
      {onPress && <Icon name={actionIcon} color={tone} />}
    </Row>
  );
  return (
    <View role="status" style={{ backgroundColor: tones[tone].backgroundColor }}>
      {onPress ? (
        <TouchableRipple role="button" onPress={() => onPress()}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

function useEditsLink() {
  const navigation = useNavigation();
  return useRoute().name === 'Edits' ? undefined : () => navigation.navigate('Edits');
}

function ConnectionBar({ waiting }) {
  const { t } = useTranslation();
  const isOffline = useSelector(({ connection }) => connection.isOffline);
  const isCertificateRefused = useSelector(({ connection }) => connection.isCertificateRefused);
  const isSocketDown = useSelector(({ connection }) => connection.isSocketDown);
  const updatedAt = useLastUpdated();
  const openEdits = useEditsLink();
  const problem =
    (isOffline && isCertificateRefused && 'device.certificate.title') ||
    (isOffline && 'common.errors.unreachable') ||
    (isSocketDown && 'offline.reconnecting') ||
    (updatedAt && 'offline.notRefreshed');
  if (!problem) return null;
  return (
    <Bar
      icon={isOffline ? 'cloud-off-outline' : 'cloud-sync-outline'}
      title={t(problem)}
      detail={joinDetails(
        waiting > 0 && t('offline.waiting', { count: waiting }),
        updatedAt && t('offline.lastUpdated', { time: formatDayAndTime(updatedAt) }),
      )}
      onPress={waiting > 0 ? openEdits : undefined}
    />
  );
}

export function OfflineBar() {
  const { t } = useTranslation();
  const edits = useEdits();
  const refused = edits.filter(({ refusal }) => refusal).length;
  const overtaken = useOvertakenEdits().data?.length;
  const [lost, dismissLost] = useLostEdits();
  const isStorageFailing = useSelector(({ connection }) => connection.isStorageFailing);
  const openEdits = useEditsLink();
  const alarm = { tone: 'danger', icon: 'alert-circle-outline' };
  return (
    <>
      <ConnectionBar waiting={edits.length - refused} />
      {refused > 0 && openEdits && (
        <Bar {...alarm} title={t('offline.refused', { count: refused })} onPress={openEdits} />
      )}
      {overtaken > 0 && openEdits && (
        <Bar
          icon="swap-horizontal"
          title={t('offline.overtaken', { count: overtaken })}
          onPress={openEdits}
        />
      )}
      {isStorageFailing && edits.length > 0 && <Bar {...alarm} title={t('offline.notStored')} />}
      {lost > 0 && (
        <Bar
          {...alarm}
          title={t('offline.lost', { count: lost })}
          actionIcon="close"
          onPress={dismissLost}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  tappable: { minHeight: sizes.touch },
  text: { flexShrink: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
