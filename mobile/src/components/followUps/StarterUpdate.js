// The offer to bring an unedited copy of a starter form up to date.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { starterChanges } from '../../hooks/followUps/starterChanges';
import { useStarterUpdate } from '../../hooks/followUps/useTemplates';
import { toast } from '../../services/feedback';
import { Banner, Button, Card, Pill, Row, Sheet, Stack, Text } from '../common';
import { RulePills } from './AttentionRules';

export function StarterUpdatePill() {
  const { t } = useTranslation();
  return (
    <Row>
      <Pill tone="caution" icon="update" label={t('followUps.update.available')} />
    </Row>
  );
}

function Rule({ label, question }) {
  const { t } = useTranslation();
  if (!question) return null;
  return (
    <Row wraps gap="xs">
      <Text variant="detail" color="muted">
        {label}
      </Text>
      {question.attention ? (
        <RulePills attention={question.attention} />
      ) : (
        <Pill label={t('followUps.rule.none')} />
      )}
    </Row>
  );
}

function UpdateSheet({ template, onClose }) {
  const { t } = useTranslation();
  const updating = useStarterUpdate();
  // On success the offer goes, and this sheet with it.
  const apply = async () => (await updating.run(template.id)) && toast(t('followUps.update.done'));
  return (
    <Sheet
      title={t('followUps.update.title')}
      onClose={onClose}
      footer={
        <Button label={t('followUps.update.apply')} isBusy={updating.isPending} onPress={apply} />
      }
    >
      <Banner icon="alert-outline" text={t('followUps.update.approval')} />
      {starterChanges(template).map(({ id, text, kind, before, after }) => (
        <Stack key={id} gap="xs" role="group" aria-label={text}>
          <Text variant="strong">{text}</Text>
          {kind && <Text variant="detail">{t(`followUps.update.changes.${kind}`)}</Text>}
          <Rule label={t('followUps.update.before')} question={before} />
          <Rule label={t('followUps.update.after')} question={after} />
        </Stack>
      ))}
      <Text variant="detail" color="muted">
        {t('followUps.editor.versionHint')}
      </Text>
    </Sheet>
  );
}

export function StarterUpdateOffer({ template }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.update' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card title={t('available')}>
      <Text color="muted">{t('offer')}</Text>
      <Button icon="update" label={t('see')} onPress={() => setIsOpen(true)} />
      {isOpen && <UpdateSheet template={template} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
