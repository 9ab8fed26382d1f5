import { useTranslation } from 'react-i18next';
import { useComposer } from '../../hooks/broadcasts/useComposer';
import { useUploadImage } from '../../hooks/images/useImages';
import { confirmDiscard } from '../../services/feedback';
import { Banner, IconButton, Screen, ScrollPage } from '../common';
import { FormActions } from '../forms';
import { broadcastParts } from './noticeParts';
import { NoticeStep } from './NoticeStep';
import { RecipientsStep } from './RecipientsStep';
import { ReviewSheet } from './ReviewSheet';
import { TimingStep } from './TimingStep';

/** The whole screen for writing a broadcast. The other props are useComposer's. */
export function Composer({ title, ...source }) {
  const { t } = useTranslation();
  const composer = useComposer({ ...source, parts: broadcastParts() });
  const { form, preview, review } = composer;
  const upload = useUploadImage();
  const isCorrection = Boolean(form.getValues('correctsId'));
  const isLater = Boolean(form.watch('schedule'));

  async function discard() {
    if (await confirmDiscard()) form.startOver();
  }

  // The invalid field may be scrolled out of view, so its error is repeated by the button.
  const { errors } = form.formState;
  const [label, problem] =
    [
      ['audiences.title', errors.audience],
      ['broadcasts.text', errors.text],
      ['images.picture', errors.imageUrl],
      ['broadcasts.timing.date', errors.schedule?.date],
      ['broadcasts.timing.time', errors.schedule?.time],
    ].find(([, error]) => error) ?? [];

  const footer = (
    <>
      {problem && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t('broadcasts.problemIn', {
            label: t(label),
            problem: problem.message ?? t('common.checkFields'),
          })}
        />
      )}
      <FormActions
        form={form}
        icon={isLater ? 'clock-outline' : 'send'}
        label={t(isLater ? 'broadcasts.schedule' : 'broadcasts.send')}
        disabled={upload.isPending}
        onPress={composer.openReview}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollPage>
        {form.isRestored && (
          <Banner icon="file-restore-outline" text={t('broadcasts.draft.restored')}>
            <IconButton
              label={t('broadcasts.draft.discard')}
              icon="trash-can-outline"
              color="caution"
              onPress={discard}
            />
          </Banner>
        )}
        <RecipientsStep form={form} preview={preview} isCorrection={isCorrection} />
        <NoticeStep form={form} upload={upload} sample={preview.data?.sample} />
        {!isCorrection && <TimingStep form={form} />}
      </ScrollPage>
      {review && (
        <ReviewSheet review={review} onSend={composer.send} onClose={composer.closeReview} />
      )}
    </Screen>
  );
}
