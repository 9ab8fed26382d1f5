import { useTranslation } from 'react-i18next';
import { AudienceCount } from '../audiences/AudienceCount';
import { AudienceField } from '../audiences/AudienceField';
import { Text } from '../common';
import { Step } from './Step';

export function RecipientsStep({ form, preview, isCorrection }) {
  const { t } = useTranslation();
  const { recipientCount, excluded } = preview.data ?? {};
  const groups = Object.entries({ reachable: recipientCount, ...excluded })
    .filter(([, count]) => count > 0)
    .map(([value, count]) => ({ value, label: t(`audiences.groups.${value}`, { count }) }));
  const needCall = excluded?.unlinked + (isCorrection ? excluded?.archived : 0);
  return (
    <Step number={1} title={t('audiences.title')}>
      {isCorrection ? (
        <Text color="muted">{t('broadcasts.correctionHint')}</Text>
      ) : (
        <AudienceField form={form} hidesLabel />
      )}
      <AudienceCount
        form={form}
        preview={preview}
        names={!isCorrection && groups.length > 0 && { groups }}
      >
        {needCall > 0 && (
          <Text variant="detail" color="muted">
            {t('broadcasts.willNeedCall', { count: needCall })}
          </Text>
        )}
      </AudienceCount>
    </Step>
  );
}
