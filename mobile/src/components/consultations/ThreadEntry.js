import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { isFileable } from '../../hooks/consultations/useFilingForm';
import { isHeld } from '../../hooks/consultations/useThreadMessages';
import { formatTime, joinDetails } from '../../i18n/format';
import { ChatBubble } from '../chat/ChatBubble';
import { Banner, Button, checkboxIcon, Fill, IconButton, Pill, Row, Text } from '../common';
import { NoticeQuote } from './NoticeQuote';
import { UrgentPill } from './ThreadPills';

function lookOf({ kind, senderKind, withdrawnAt }) {
  if (kind === 'note') return 'note';
  if (withdrawnAt) return 'faint';
  return senderKind === 'staff' ? 'ours' : 'theirs';
}

function Labels({ message: { kind, alarms, mentionIds, withdrawnAt } }) {
  const { t } = useTranslation();
  const me = useMe();
  if (kind === 'message' && !alarms && !withdrawnAt) return null;
  return (
    <Row wraps gap="xs">
      {kind === 'note' && <Pill icon="lock" label={t('consultations.staffOnly')} />}
      {kind === 'notice' && <Pill icon="weather-night" label={t('consultations.automatic')} />}
      {withdrawnAt && <Pill tone="danger" icon="undo" label={t('consultations.withdrawn')} />}
      {alarms && <UrgentPill alarms={alarms} />}
      {mentionIds?.includes(me.id) && (
        <Pill tone="primary" icon="at" label={t('consultations.mentionsYou')} />
      )}
    </Row>
  );
}

/** Folded until it is tapped, or it would push the message that it answers out of sight. */
function AutomaticNotice({ message }) {
  const [isFolded, setIsFolded] = useState(true);
  return (
    <ChatBubble
      message={message}
      look="faint"
      numberOfLines={isFolded ? 1 : undefined}
      onPress={() => setIsFolded(!isFolded)}
    >
      <Labels message={message} />
    </ChatBubble>
  );
}

function HeldReplyActions({ onSend, onEdit }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="danger" icon="pause-circle" text={t('consultations.replyHeld')} />
      <Row wraps>
        <Button mode="outlined" grows label={t('common.edit')} onPress={onEdit} />
        <Button grows label={t('consultations.sendAnyway')} onPress={onSend} />
      </Row>
    </>
  );
}

/** One message, note or event. `isSelected` is undefined unless messages are being selected. */
export const ThreadEntry = memo(function Entry({
  message,
  isRead,
  isFocused,
  isSelected,
  isLastHeld,
  actions,
}) {
  const { t } = useTranslation();
  const { kind, event, senderKind, senderName, sentAt, quote } = message;
  if (kind === 'event') {
    return (
      <Text variant="caption" color="muted" isCentered>
        {joinDetails(
          t(`consultations.events.${event.type}`, { ...event, by: senderName }),
          formatTime(sentAt),
        )}
      </Text>
    );
  }
  if (kind === 'notice') return <AutomaticNotice key={message.id} message={message} />;

  const select = isFileable(message) ? () => actions.select(message) : undefined;
  const hasCheckbox = select && isSelected !== undefined;
  return (
    <>
      <Row gap="xxs" style={(isFocused || isSelected) && styles.highlighted}>
        {hasCheckbox && (
          <IconButton
            role="checkbox"
            aria-checked={isSelected}
            label={t('consultations.preview', {
              name: senderName,
              text: message.text || t('images.picture'),
            })}
            icon={checkboxIcon(isSelected)}
            onPress={select}
          />
        )}
        <Fill>
          <ChatBubble
            message={message}
            look={lookOf(message)}
            showsSender={senderKind === 'staff'}
            isRead={isRead}
            onPress={hasCheckbox ? select : undefined}
            onLongPress={select}
            onRetry={isHeld(message) ? undefined : actions.retry}
            onDiscard={actions.discard}
          >
            <Labels message={message} />
            {quote && <NoticeQuote quote={quote} />}
          </ChatBubble>
        </Fill>
      </Row>
      {isLastHeld && <HeldReplyActions onSend={actions.sendHeld} onEdit={actions.editHeld} />}
    </>
  );
});

const styles = StyleSheet.create({
  highlighted: {
    marginHorizontal: -space.sm,
    marginVertical: -space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.bubble,
    backgroundColor: colors.onPrimaryMuted,
  },
});
