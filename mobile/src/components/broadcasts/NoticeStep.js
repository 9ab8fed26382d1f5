import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../services/feedback';
import { Button, Row } from '../common';
import { SwitchField } from '../forms';
import { ImageField } from '../images/ImageField';
import { NoticeBubble } from './NoticeBubble';
import { NoticeTextField } from './NoticeTextField';
import { SavedNoticeForm } from './SavedNoticeForm';
import { SavedNoticesSheet } from './SavedNoticesSheet';
import { Step } from './Step';

const CONTENT = ['text', 'imageUrl', 'asksConfirmation'];

export function NoticeStep({ form, upload, sample }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const [text, imageUrl, asksConfirmation] = useWatch({ control: form.control, name: CONTENT });
  const notice = { text, imageUrl, asksConfirmation };
  const hasText = text.trim() !== '';

  async function use(saved) {
    const question = {
      title: t('broadcasts.saved.replaceTitle'),
      confirmLabel: t('broadcasts.saved.replace'),
      isDangerous: true,
    };
    if (hasText && text !== saved.text && !(await confirm(question))) return;
    CONTENT.forEach(name => form.setValue(name, saved[name], { shouldValidate: true }));
    close();
  }

  return (
    <Step number={2} title={t('broadcasts.text')}>
      <Row wraps gap="xxs">
        <Button
          mode="text"
          icon="bookmark-multiple-outline"
          label={t('broadcasts.saved.title')}
          onPress={() => setSheet('pick')}
        />
        {hasText && (
          <Button
            mode="text"
            icon="bookmark-plus-outline"
            label={t('broadcasts.saved.keep')}
            onPress={() => setSheet('keep')}
          />
        )}
      </Row>
      <NoticeTextField form={form} hidesLabel />
      <ImageField form={form} name="imageUrl" label={t('images.picture')} upload={upload} />
      <SwitchField form={form} name="asksConfirmation" label={t('broadcasts.asksConfirmation')} />
      {hasText && sample && <NoticeBubble notice={notice} patient={sample} />}
      {sheet === 'pick' && <SavedNoticesSheet onPick={use} onClose={close} />}
      {sheet === 'keep' && <SavedNoticeForm notice={notice} onClose={close} />}
    </Step>
  );
}
