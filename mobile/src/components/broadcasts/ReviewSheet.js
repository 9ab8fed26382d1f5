// The confirmation before a broadcast is sent.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BROADCASTS_PER_DAY } from 'rules/schemas/broadcasts.js';
import { errorMessage } from '../../i18n/errors';
import { formatDayAndTime } from '../../i18n/format';
import { haptics } from '../../services/device/haptics';
import { studioToday } from '../../store/studioClock';
import { Banner, Button, Fact, Sheet, Stack, Text } from '../common';
import { NoticeBubble } from './NoticeBubble';
import { describeAudience, formatLocalTime } from './wording';

export function ReviewSheet({ review, onSend, onClose }) {
  const { t } = useTranslation();
  const [{ isSending, error }, setAttempt] = useState({});
  const { body, recipientCount, remaining, sendDay, repeat, sample } = review;
  const question = body.sendAt
    ? t('broadcasts.review.later', { count: recipientCount, time: formatLocalTime(body.sendAt) })
    : t('broadcasts.review.now', { count: recipientCount });
  const allowance = sendDay === studioToday() ? 'remainingToday' : 'remainingThatDay';
  const action = body.sendAt ? 'schedule' : 'send';

  async function send() {
    setAttempt({ isSending: true });
    await onSend().catch(failure => {
      haptics.error();
      setAttempt({ error: failure });
    });
  }

  const footer = (
    <Stack gap="sm" role="alertdialog" aria-label={question}>
      <Stack gap="xxs">
        <Text variant="strong">{question}</Text>
        <Text variant="detail" color="muted">
          {t(`broadcasts.review.${allowance}`, { count: remaining, max: BROADCASTS_PER_DAY })}
        </Text>
      </Stack>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={error.isTemporary ? t('broadcasts.review.noAnswer') : errorMessage(error)}
        />
      )}
      <Button
        icon={body.sendAt ? 'clock-outline' : 'send'}
        label={t(repeat ? `broadcasts.review.${action}Anyway` : `broadcasts.${action}`)}
        isDangerous={Boolean(repeat)}
        isBusy={isSending}
        onPress={send}
      />
    </Stack>
  );

  return (
    <Sheet title={t('broadcasts.review.title')} onClose={onClose} footer={footer}>
      {repeat && (
        <Banner
          tone="danger"
          icon="content-duplicate"
          text={t(`broadcasts.review.repeat.${repeat.state}`, {
            name: repeat.senderName,
            count: repeat.sharedCount,
            time: formatDayAndTime(repeat.listedAt),
          })}
        />
      )}
      {body.correctsId && <Banner text={t('broadcasts.review.withdrawsOriginal')} />}
      <Fact label={t('audiences.title')} value={describeAudience({ ...body, ...review })} />
      <NoticeBubble notice={body} patient={sample} />
    </Sheet>
  );
}
