import { useTranslation } from 'react-i18next';
import { useClosingWarning } from '../../hooks/common/useLeaveGuard';
import { confirmDiscard } from '../../services/feedback';
import { Sheet } from '../common';
import { FormActions } from './FormActions';

/** A sheet that holds a form, and asks before its input is dropped. The other props are its button's. */
export function FormSheet({
  title,
  form,
  hasChanges = form.hasChanges,
  onSave,
  onClose,
  children,
  ...button
}) {
  const { t } = useTranslation();
  useClosingWarning(hasChanges);
  async function close() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<FormActions form={form} label={t('common.save')} onPress={onSave} {...button} />}
    >
      {children}
    </Sheet>
  );
}
