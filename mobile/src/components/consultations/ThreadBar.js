// Under the thread's header: the patient's summary, the thread's state, and claiming and closing.
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, opacity, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useHasKeyboard } from '../../hooks/chat/useHasKeyboard';
import { useContextFold } from '../../hooks/consultations/useContextFold';
import { useClaim, useRelease } from '../../hooks/consultations/useThread';
import { confirm } from '../../services/feedback';
import { Button, Icon, Row, Text } from '../common';
import { PatientContext } from './PatientContext';
import { ThreadPills } from './ThreadPills';

function ClaimButton({ consultation: { id, claimedBy, claimedByName } }) {
  const { t } = useTranslation();
  const claiming = useClaim(id);
  const releasing = useRelease(id);
  const isMine = claimedBy === useMe().id;

  async function claim() {
    const warning = {
      title: t('consultations.claimedBy', { name: claimedByName }),
      message: t('consultations.takeOverHint'),
      confirmLabel: t('consultations.takeOver'),
    };
    if (!claimedBy || (await confirm(warning))) claiming.run({ takeOverFrom: claimedBy });
  }

  const action = isMine ? 'release' : claimedBy ? 'takeOver' : 'claim';
  return (
    <Button
      mode="text"
      label={t(`consultations.${action}`)}
      disabled={claiming.isPending || releasing.isPending}
      onPress={isMine ? releasing.run : claim}
    />
  );
}

export function ThreadBar({ consultation, onClose }) {
  const { t } = useTranslation();
  const { isFolded, toggle } = useContextFold();
  // What the keyboard leaves of the screen goes to the messages.
  if (useHasKeyboard()) return null;
  const isClosed = consultation.state === 'closed';
  return (
    <View style={styles.bar}>
      <Row wraps gap="xxs" style={styles.actions}>
        <Pressable
          role="button"
          aria-expanded={!isFolded}
          onPress={toggle}
          style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
        >
          <Text variant="label" color="muted">
            {t('consultations.context.title')}
          </Text>
          <Icon name={isFolded ? 'chevron-down' : 'chevron-up'} />
        </Pressable>
        {(!isClosed || consultation.claimedBy) && <ClaimButton consultation={consultation} />}
        {!isClosed && <Button mode="text" label={t('consultations.close')} onPress={onClose} />}
      </Row>
      {!isFolded && (
        <ScrollView tabIndex={0} style={styles.context} contentContainerStyle={styles.padded}>
          <PatientContext patientId={consultation.patientId} />
        </ScrollView>
      )}
      <Row wraps gap="xs" style={[styles.padded, !isFolded && styles.underContext]}>
        <ThreadPills consultation={consultation} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxHeight: '45%',
    backgroundColor: colors.card,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.sand,
  },
  actions: { paddingLeft: space.md, paddingRight: space.sm },
  fold: { flexGrow: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: opacity.disabled },
  context: { flexGrow: 0 },
  padded: { paddingHorizontal: space.md, paddingBottom: space.sm },
  underContext: {
    paddingTop: space.sm,
    borderTopWidth: sizes.line,
    borderTopColor: colors.divider,
  },
});
