import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../common';
import { QuickReplyList } from './QuickReplyList';

/** `onPick` gets the text, to be edited before it is sent. */
export function QuickReplyPicker({ patientName, onPick, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet
      title={t('quickReplies.title')}
      holdsList
      onClose={onClose}
      footer={
        <Button
          mode="outlined"
          label={t('quickReplies.manage')}
          onPress={() => navigation.navigate('QuickReplies')}
        />
      }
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
