import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlans } from '../../../hooks/followUps/usePlans';
import { useTemplates } from '../../../hooks/followUps/useTemplates';
import { ChoiceChips, LinkButton, QueryView, Row, Text } from '../../common';
import { FieldFrame } from '../../forms';

/** Sets the form's `templateId` or its `planId`, and clears the other. */
export function FormOrPlanField({ form }) {
  const { t } = useTranslation();
  const [templateId, planId] = useWatch({ control: form.control, name: ['templateId', 'planId'] });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const plans = usePlans().data ?? [];

  function pick(name, id) {
    for (const field of ['templateId', 'planId']) {
      form.setValue(field, field === name ? id : null, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger();
  }

  const choice = (name, label, items, value) => (
    <FieldFrame label={label} error={errors[name]}>
      <ChoiceChips
        label={label}
        options={items.map(({ id, title }) => ({ value: id, label: title }))}
        value={value}
        onChange={id => pick(name, id)}
      />
    </FieldFrame>
  );

  return (
    <QueryView query={useTemplates()} rows={1}>
      {templates => (
        <>
          {choice('templateId', t('followUps.template'), templates, templateId)}
          {plans.length > 0 && choice('planId', t('followUps.sending.orPlan'), plans, planId)}
          {templates.length === 0 && (
            <>
              <Text variant="detail" color="muted">
                {t('followUps.templates.emptyHint')}
              </Text>
              <Row wraps>
                <LinkButton
                  grows
                  mode="outlined"
                  label={t('followUps.starters.title')}
                  to="StarterForms"
                />
                <LinkButton
                  grows
                  mode="outlined"
                  label={t('followUps.templates.new')}
                  to="NewTemplate"
                />
              </Row>
            </>
          )}
        </>
      )}
    </QueryView>
  );
}
