import uniqBy from 'lodash/uniqBy';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { planSchema, STEP_LIMIT } from 'rules/schemas/plans.js';
import {
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
} from '../../components/common';
import { EndingActions } from '../../components/followUps/EndingActions';
import { StepEditor } from '../../components/followUps/plans/StepEditor';
import { FormActions, TextField } from '../../components/forms';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { usePlan, useRetirePlan, useSavePlan, useStopPlan } from '../../hooks/followUps/usePlans';
import { useTemplates } from '../../hooks/followUps/useTemplates';
import { withoutStaleData } from '../../hooks/followUps/withoutStaleData';

function PlanForm({ plan, templates }) {
  const { t } = useTranslation();
  const newId = useClientId();
  const form = useSchemaForm(planSchema, {
    id: plan?.id ?? newId,
    title: plan?.title ?? '',
    startLabel: plan?.startLabel ?? t('followUps.plans.startDate'),
    steps: plan?.steps ?? [{ templateId: null, offset: '1', unit: 'month' }],
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { attempt } = useSavePlan(plan?.id);
  const endings = { stopping: useStopPlan(), retiring: useRetirePlan() };
  // A step may still use a template that has since been deleted.
  const forms = uniqBy(
    [...templates, ...(plan?.steps ?? [])].map(({ id, templateId, title }) => ({
      value: id ?? templateId,
      label: title,
    })),
    'value',
  );

  return (
    <>
      <ScrollPage>
        {plan && <Banner tone="primary" text={t('followUps.plans.editHint')} />}
        {forms.length === 0 && <Banner text={t('followUps.plans.needsForm')} />}
        <Card gap="md">
          <TextField form={form} name="title" label={t('followUps.templates.name')} />
          <TextField
            form={form}
            name="startLabel"
            label={t('followUps.plans.startLabel')}
            hint={t('followUps.plans.startLabelHint')}
          />
        </Card>
        {fields.map(({ id }, index) => (
          <StepEditor
            key={`${id} ${index}`}
            form={form}
            index={index}
            forms={forms}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <Button
          mode="outlined"
          icon="plus"
          label={t('followUps.plans.addStep')}
          disabled={fields.length >= STEP_LIMIT}
          onPress={() => append({ ...form.getValues(`steps.${fields.length - 1}`), offset: '' })}
        />
        {plan && (
          <EndingActions
            kind="plans"
            id={plan.id}
            title={plan.title}
            {...endings}
            onDeleted={leave}
          />
        )}
      </ScrollPage>
      <ScreenFooter>
        <FormActions
          form={form}
          hasLongForm
          label={t('common.save')}
          onPress={form.submitWith(values => attempt(values).then(() => leave()))}
        />
      </ScreenFooter>
    </>
  );
}

export function PlanEditorScreen({ route }) {
  const { t } = useTranslation();
  const planId = route.params?.planId;
  const query = withoutStaleData(usePlan(planId));
  return (
    <Screen title={t(planId ? 'followUps.plans.edit' : 'followUps.plans.new')}>
      <QueryView query={useTemplates()}>
        {templates =>
          planId ? (
            <QueryView query={query}>
              {plan => <PlanForm plan={plan} templates={templates} />}
            </QueryView>
          ) : (
            <PlanForm templates={templates} />
          )
        }
      </QueryView>
    </Screen>
  );
}
