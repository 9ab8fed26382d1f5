import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { READY_MADE_NAMES } from 'rules/followUps/starters.js';
import { QUESTION_LIMIT, templateSchema } from 'rules/schemas/templates.js';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  ChoiceChips,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
  Text,
} from '../../components/common';
import { FormPreview } from '../../components/followUps/AnswerFields';
import { QuestionCard } from '../../components/followUps/editor/QuestionCard';
import { RestoredBanner } from '../../components/followUps/RestoredBanner';
import { FormActions, TextField } from '../../components/forms';
import { useClientId } from '../../hooks/common/useClientId';
import { useFormWithDraft } from '../../hooks/common/useFormWithDraft';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import {
  attentionWithLevels,
  fromEditable,
  toEditable,
} from '../../hooks/followUps/editableQuestions';
import { useQuestionList } from '../../hooks/followUps/useQuestionList';
import { useSaveTemplate, useTemplate } from '../../hooks/followUps/useTemplates';
import { withoutStaleData } from '../../hooks/followUps/withoutStaleData';
import { optionsFrom } from '../../i18n/format';
import { confirm } from '../../services/feedback';

const editorSchema = z.preprocess(
  values => ({ ...values, questions: fromEditable(values.questions) }),
  templateSchema,
);

function Questions({ form, list, isSaved }) {
  const { t } = useTranslation();
  const isFull = list.fields.length >= QUESTION_LIMIT;
  return (
    <>
      <Card>
        <TextField form={form} name="title" label={t('followUps.templates.name')} />
        {isSaved && (
          <Text variant="detail" color="muted">
            {t('followUps.editor.versionHint')}
          </Text>
        )}
      </Card>
      {list.fields.map(({ key }, index) => (
        <QuestionCard key={key} form={form} list={list} index={index} />
      ))}
      <Button
        mode="outlined"
        icon="plus"
        label={t('followUps.editor.add')}
        disabled={isFull}
        onPress={list.add}
      />
      {!isFull && (
        <ChipGroup>
          {READY_MADE_NAMES.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={t(`followUps.editor.readyMade.${name}`)}
              onPress={() => list.addReadyMade(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function Preview({ values: { title, questions } }) {
  const { t } = useTranslation();
  const drafted = fromEditable(questions).map(question => ({
    ...question,
    text: question.text || t('followUps.editor.untitled'),
    options: [...new Set(question.options)].filter(Boolean),
  }));
  return (
    <>
      <Banner tone="primary" icon="cellphone" text={t('followUps.editor.previewHint')} />
      <Card title={title} gap="md">
        <FormPreview questions={drafted} />
      </Card>
    </>
  );
}

function TemplateForm({ template }) {
  const { t } = useTranslation();
  const id = useClientId();
  const draft = useFormWithDraft(`template:${template?.id ?? 'new'}`, editorSchema, {
    version: template?.version,
    title: template?.title ?? '',
    questions: template?.questions.map(toEditable) ?? [toEditable({ id: 'first' })],
  });
  const { form } = draft;
  const list = useQuestionList(form);
  const [view, setView] = useState('edit');
  const leave = useLeaveGuard(form.formState.isDirty || draft.isRestored, draft.discardDraft);
  const { attempt } = useSaveTemplate(template?.id);

  const { getValues, setValue } = form;
  useEffect(() => {
    getValues('questions').forEach((question, index) => {
      if (question.attention.level) return;
      setValue(`questions.${index}.attention`, attentionWithLevels(question, template?.questions));
    });
  }, [getValues, setValue, template]);

  async function saveAs(body) {
    try {
      await attempt(body);
    } catch (error) {
      const savesOver =
        error.code === 'template_changed' &&
        (await confirm({
          title: t('followUps.editor.conflict'),
          message: t('followUps.editor.conflictHint'),
          confirmLabel: t('followUps.editor.saveMine'),
          cancelLabel: t('common.keepEditing'),
        }));
      if (!savesOver) throw error;
      await saveAs({ ...body, version: error.version });
    }
  }

  const save = form.submitWith(async values => {
    await saveAs({ ...values, id, version: form.getValues('version') });
    draft.discardDraft();
    leave();
  });

  function saveAndShowErrors() {
    setView('edit');
    save();
  }

  return (
    <>
      <ChoiceChips
        scrolls
        label={t('followUps.editor.view')}
        options={optionsFrom(['edit', 'preview'], 'followUps.editor.views')}
        value={view}
        onChange={setView}
      />
      <ScrollPage key={view}>
        <RestoredBanner draft={draft} />
        {view === 'edit' ? (
          <Questions form={form} list={list} isSaved={Boolean(template)} />
        ) : (
          <Preview values={form.getValues()} />
        )}
      </ScrollPage>
      <ScreenFooter>
        {list.refusal && <Banner tone="danger" icon="source-branch" text={list.refusal} />}
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={saveAndShowErrors} />
      </ScreenFooter>
    </>
  );
}

export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const query = withoutStaleData(useTemplate(templateId));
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
