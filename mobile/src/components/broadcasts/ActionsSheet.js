import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawBroadcast } from '../../hooks/broadcasts/useBroadcasts';
import { confirm } from '../../services/feedback';
import { ListItem, Sheet, Stack } from '../common';
import { SavedNoticeForm } from './SavedNoticeForm';

export function ActionsSheet({ broadcast, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isKeeping, setIsKeeping] = useState(false);
  const { id, state, sentAt, correctionId } = broadcast;
  const withdrawal = useWithdrawBroadcast(id);
  const open = screen => () => {
    onClose();
    navigation.push(screen, { broadcastId: id });
  };
  async function withdraw() {
    const question = {
      title: t('broadcasts.withdrawal.title'),
      message: t('broadcasts.withdrawal.hint'),
      confirmLabel: t('broadcasts.withdrawal.action'),
      cancelLabel: t('broadcasts.keep'),
      isDangerous: true,
    };
    if ((await confirm(question)) && (await withdrawal.run())) onClose();
  }

  if (isKeeping) return <SavedNoticeForm notice={broadcast} onClose={onClose} />;
  return (
    <Sheet title={t('common.more')} onClose={onClose}>
      <Stack gap="xs">
        <ListItem
          icon="content-copy"
          title={t('broadcasts.copy')}
          onPress={open('CopyBroadcast')}
        />
        <ListItem
          icon="bookmark-plus-outline"
          title={t('broadcasts.saved.keep')}
          onPress={() => setIsKeeping(true)}
        />
        {sentAt && !correctionId && (
          <ListItem
            icon="pencil-outline"
            title={t('broadcasts.correct')}
            onPress={open('CorrectBroadcast')}
          />
        )}
        {state === 'sent' && (
          <ListItem
            icon="undo-variant"
            isDangerous
            title={t('broadcasts.withdrawal.action')}
            onPress={withdraw}
          />
        )}
      </Stack>
    </Sheet>
  );
}
