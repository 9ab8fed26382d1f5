// Under the thread's header: the patient's summary, the thread's state, and claiming and closing.
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, maxScales, opacity, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useHasKeyboard } from '../../hooks/chat/useHasKeyboard';
import { useContextFold } from '../../hooks/consultations/useContextFold';
import { useClaim, useRelease } from '../../hooks/consultations/useThread';
import { confirm } from '../../services/feedback';
import { Button, Icon, Row, Text } from '../common';
import { PatientContext } from './PatientContext';
import { ThreadPills } from './ThreadPills';

// Three controls share one line, as in a header.
const ACTION = { mode: 'text', maxScale: maxScales.header };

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
      {...ACTION}
      label={t(`consultations.${action}`)}
      disabled={claiming.isPending || releasing.isPending}
      onPress={isMine ? releasing.run : claim}
    />
  );
}

export function ThreadBar({ consultation, onClose }) {
  const { t } = useTranslation();
  const { isFolded, toggle } = useContextFold();
  // With the keyboard open, the messages need the remaining room.
  if (useHasKeyboard()) return null;
  const isClosed = consultation.state === 'closed';
  return (
    <View style={styles.bar}>
      <Row gap="xxs" style={styles.actions}>
        <Pressable
          role="button"
          aria-expanded={!isFolded}
          onPress={toggle}
          style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
        >
          <Text
            variant="label"
            color="muted"
            maxScale={maxScales.header}
            numberOfLines={1}
            style={styles.foldLabel}
          >
            {t('consultations.context.title')}
          </Text>
          <Icon name={isFolded ? 'chevron-down' : 'chevron-up'} />
        </Pressable>
        {(!isClosed || consultation.claimedBy) && <ClaimButton consultation={consultation} />}
        {!isClosed && <Button {...ACTION} label={t('consultations.close')} onPress={onClose} />}
      </Row>
      {/* When folded, the pills stay on one line, to leave room for messages on a small screen. */}
      <ScrollView
        key={isFolded}
        horizontal={isFolded}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        style={styles.details}
        contentContainerStyle={styles.padded}
      >
        <Row wraps={!isFolded} gap="xs">
          <ThreadPills consultation={consultation} />
        </Row>
        {!isFolded && (
          <View style={styles.context}>
            <PatientContext patientId={consultation.patientId} />
          </View>
        )}
      </ScrollView>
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
  fold: {
    flex: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
  },
  foldLabel: { flexShrink: 1 },
  pressed: { opacity: opacity.disabled },
  details: { flexGrow: 0 },
  padded: { paddingHorizontal: space.md, paddingBottom: space.sm },
  context: {
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: sizes.line,
    borderTopColor: colors.divider,
  },
});
