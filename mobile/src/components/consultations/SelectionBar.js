// In place of the composer while messages are being selected: what can be done with them.
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { useWithdraw } from '../../hooks/consultations/useThread';
import { copyText } from '../../services/device/clipboard';
import { confirm, toast } from '../../services/feedback';
import { Button, Fill, IconButton, Row, ScreenFooter, Text } from '../common';
import { FilingSheet } from './FilingSheet';

export function SelectionBar({ consultation, selected, onDone }) {
  const { t } = useTranslation();
  const me = useMe();
  const [isFiling, setIsFiling] = useState(false);
  const withdrawing = useWithdraw();
  const [{ id, kind, senderId, withdrawnAt } = {}] = selected;
  const isOwnReply = selected.length === 1 && kind === 'message' && senderId === me.id;
  const text = selected.flatMap(message => message.text || []).join('\n');
  // The back button ends the selection before it leaves the thread.
  usePreventRemove(true, onDone);

  async function withdraw() {
    const question = {
      title: t('consultations.withdrawTitle'),
      message: t('consultations.withdrawHint'),
      confirmLabel: t('consultations.withdraw'),
      isDangerous: true,
    };
    if ((await confirm(question)) && (await withdrawing.run(id))) onDone();
  }

  function copy() {
    copyText(text);
    toast(t('common.copied'));
    onDone();
  }

  return (
    <ScreenFooter>
      <Row gap="xs">
        <Fill>
          <Text variant="label" role="status">
            {t('consultations.selected', { count: selected.length })}
          </Text>
        </Fill>
        <IconButton label={t('common.copy')} icon="content-copy" disabled={!text} onPress={copy} />
        <IconButton label={t('common.cancel')} icon="close" color="muted" onPress={onDone} />
      </Row>
      <Row wraps>
        {isOwnReply && !withdrawnAt && (
          <Button
            mode="outlined"
            grows
            isDangerous
            label={t('consultations.withdraw')}
            isBusy={withdrawing.isPending}
            onPress={withdraw}
          />
        )}
        <Button
          grows
          label={t('consultations.fileToRecord')}
          disabled={selected.length === 0}
          onPress={() => setIsFiling(true)}
        />
      </Row>
      {isFiling && (
        <FilingSheet
          consultation={consultation}
          messages={selected}
          onFiled={onDone}
          onClose={() => setIsFiling(false)}
        />
      )}
    </ScreenFooter>
  );
}
