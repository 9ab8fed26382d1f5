import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeTemporaryFile } from '../../services/device/temporaryFiles';
import { IconButton, ProgressLine, Row } from '../common';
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

  return (
    <FieldFrame label={label} isOptional error={fieldState.error}>
      {upload.isPending && (
        <ProgressLine label={t('images.uploading')} progress={upload.progress} />
      )}
      {field.value ? (
        <Row>
          <Thumbnail url={field.value} />
          <IconButton
            label={t('images.remove')}
            icon="trash-can-outline"
            color="danger"
            onPress={() => field.onChange(null)}
          />
        </Row>
      ) : (
        <Row wraps>
          <ImageSourceButtons disabled={upload.isPending} onPicked={attach} />
        </Row>
      )}
    </FieldFrame>
  );
}
