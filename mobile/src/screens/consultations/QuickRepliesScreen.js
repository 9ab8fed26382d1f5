import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { QuickReplyList } from '../../components/quickReplies/QuickReplyList';
import { QuickReplySheet } from '../../components/quickReplies/QuickReplySheet';

export function QuickRepliesScreen() {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  return (
    <Screen
      title={t('quickReplies.title')}
      subtitle={t('quickReplies.shared')}
      footer={<Button icon="plus" label={t('quickReplies.add')} onPress={() => setEdited({})} />}
    >
      <QuickReplyList onPress={setEdited} />
      {edited && <QuickReplySheet reply={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
