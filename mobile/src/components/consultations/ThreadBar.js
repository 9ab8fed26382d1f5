// Under the thread's header: its state and claim, and the actions that change them.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useClaim, useClose } from '../../hooks/consultations/useThread';
import { confirm } from '../../services/feedback';
import { Button, Row } from '../common';
import { ThreadPills } from './ThreadPills';

export function ThreadBar({ consultation }) {
  const { t } = useTranslation();
  const { id, state, claimedBy, claimedByName } = consultation;
  const claiming = useClaim(id);
  const closing = useClose(id);
  const isMine = claimedBy === useMe().id;

  async function claim() {
    const warning = {
      title: t('consultations.claimedBy', { name: claimedByName }),
      message: t('consultations.takeOverHint'),
      confirmLabel: t('consultations.takeOver'),
    };
    if (!claimedBy || (await confirm(warning))) claiming.run({ takeOverFrom: claimedBy });
  }

  async function close() {
    const warning = {
      title: t('consultations.closeTitle'),
      message: t('consultations.closeHint'),
      confirmLabel: t('consultations.close'),
    };
    if (state !== 'open' || (await confirm(warning))) closing.run({});
  }

  return (
    <Row wraps gap="xs" style={styles.bar}>
      <Row wraps gap="xs" style={styles.pills}>
        <ThreadPills consultation={consultation} />
      </Row>
      {state !== 'closed' && (
        <Row gap="xxs">
          {!isMine && (
            <Button
              mode="text"
              label={t(claimedBy ? 'consultations.takeOver' : 'consultations.claim')}
              isBusy={claiming.isPending}
              onPress={claim}
            />
          )}
          <Button
            mode="text"
            label={t('consultations.close')}
            isBusy={closing.isPending}
            onPress={close}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    paddingLeft: space.md,
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.sand,
  },
  pills: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
});
