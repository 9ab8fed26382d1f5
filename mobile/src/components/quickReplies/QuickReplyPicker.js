import { useTranslation } from 'react-i18next';
import { LinkButton, Sheet } from '../common';
import { QuickReplyList } from './QuickReplyList';

/** `onPick` gets the text, to be edited before it is sent. */
export function QuickReplyPicker({ patientName, onPick, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('quickReplies.title')}
      holdsList
      onClose={onClose}
      footer={<LinkButton mode="outlined" label={t('quickReplies.manage')} to="QuickReplies" />}
    >
      <QuickReplyList
        patientName={patientName}
        onPress={({ text }) => {
          onClose();
          onPick(text);
        }}
      />
    </Sheet>
  );
}
