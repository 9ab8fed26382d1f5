import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { templateSchema } from 'rules/schemas/templates.js';
import { v4 as uuid } from 'uuid';
import { Button, Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { QuestionEditor } from '../../components/followUps/QuestionEditor';
import { FormActions, TextField } from '../../components/forms';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useSaveTemplate, useTemplate } from '../../hooks/followUps/useTemplates';

const blankQuestion = () => ({
  id: uuid().slice(0, 8),
  text: '',
  type: 'yesno',
  options: [],
  min: null,
  max: null,
  required: false,
  vital: null,
});

function TemplateForm({ template }) {
  const { t } = useTranslation();
  const newId = useClientId();
  const form = useSchemaForm(templateSchema, {
    id: template?.id ?? newId,
    title: template?.title ?? '',
    questions: template?.questions ?? [blankQuestion()],
  });
  const { fields, append, move, remove } = useFieldArray({
    control: form.control,
    name: 'questions',
    keyName: 'key',
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { attempt } = useSaveTemplate(template?.id);
  const save = form.submitWith(values => attempt(values).then(() => leave()));
  return (
    <>
      <ScrollPage>
        <Card>
          <TextField form={form} name="title" label={t('followUps.templates.name')} />
        </Card>
        {fields.map(({ key }, index) => (
          <QuestionEditor
            key={`${key} ${index}`}
            form={form}
            index={index}
            count={fields.length}
            onMove={step => move(index, index + step)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          mode="outlined"
          icon="plus"
          label={t('followUps.templates.addQuestion')}
          onPress={() => append(blankQuestion())}
        />
      </ScrollPage>
      <ScreenFooter>
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={save} />
      </ScreenFooter>
    </>
  );
}

export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const query = useTemplate(templateId);
  return (
    <Screen title={t(templateId ? 'followUps.templates.edit' : 'followUps.templates.new')}>
      {templateId ? (
        <QueryView query={query}>{template => <TemplateForm template={template} />}</QueryView>
      ) : (
        <TemplateForm />
      )}
    </Screen>
  );
}
