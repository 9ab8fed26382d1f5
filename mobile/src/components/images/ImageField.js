import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeTemporaryFile } from '../../services/device/temporaryFiles';
import { Banner, Button, IconButton, ProgressLine, Row } from '../common';
import { FieldFrame } from '../forms';
import { ImageSourceButtons } from './ImageSourceButtons';
import { Thumbnail } from './Thumbnail';

/** One optional picture, whose url becomes the value. `upload` is useUploadImage's, so the form can wait for it. */
export function ImageField({ form, name, label, upload }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });

  async function attach([picked]) {
    field.onChange((await upload.run(picked)) ?? null);
    removeTemporaryFile(picked.uri);
  }

  const removeButton = onPress => (
    <IconButton
      label={t('images.remove')}
      icon="trash-can-outline"
      color="danger"
      onPress={onPress}
    />
  );

  if (upload.failed) {
    return (
      <FieldFrame label={label} isOptional>
        <Banner tone="danger" icon="alert-circle-outline" text={t('images.notUploaded')} />
        <Row>
          <Button
            mode="outlined"
            grows
            icon="refresh"
            label={t('common.retry')}
            onPress={() => attach([upload.failed])}
          />
          {removeButton(upload.discard)}
        </Row>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame label={label} isOptional error={fieldState.error}>
      {upload.isPending && (
        <ProgressLine label={t('images.uploading')} progress={upload.progress} />
      )}
      {field.value ? (
        <Row>
          <Thumbnail url={field.value} />
          {removeButton(() => field.onChange(null))}
        </Row>
      ) : (
        <Row wraps>
          <ImageSourceButtons disabled={upload.isPending} onPicked={attach} />
        </Row>
      )}
    </FieldFrame>
  );
}
