import cloneDeep from 'lodash/cloneDeep';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { languageOf } from 'rules/followUps/note.js';
import { linkBrokenBy } from 'rules/followUps/questions.js';
import { readyMadeQuestions } from 'rules/followUps/starters.js';
import { haptics } from '../../services/device/haptics';
import { byKeys, newKey, toEditable } from './editableQuestions';

const isUntouched = ({ text, type }) => !text && type === 'yesno';

/** The editor's list of questions. An edit that would break a link is turned into `refusal`. */
export function useQuestionList(form) {
  const { t, i18n } = useTranslation();
  const { fields, replace } = useFieldArray({
    control: form.control,
    name: 'questions',
    keyName: 'key',
  });
  const current = () => cloneDeep(form.getValues('questions'));
  const [openId, setOpenId] = useState(() => current().find(isUntouched)?.id);
  const [refusal, setRefusal] = useState(null);

  function refuse(text) {
    haptics.error();
    setRefusal(text);
  }

  function open(id) {
    setRefusal(null);
    setOpenId(id);
  }

  /** `change` alters a copy of the list in place, and may return the id of a question to open. */
  function edit(change) {
    const [before, after] = [current(), current()];
    const idToOpen = change(after);
    const broken = linkBrokenBy(before.map(byKeys), after.map(byKeys));
    if (broken) {
      const { dependent, parent } = broken;
      return refuse(
        t('followUps.editor.breaksLink', {
          dependent: dependent + 1,
          dependentText: before[dependent].text,
          parent: parent + 1,
          parentText: before[parent].text,
        }),
      );
    }
    replace(after);
    // Errors are kept by position, which may just have changed.
    if (form.formState.isSubmitted) form.trigger();
    open(idToOpen ?? openId);
  }

  function addReadyMade(name) {
    const title = form.getValues('title');
    const language = title ? languageOf(title) : i18n.language;
    const missing = readyMadeQuestions(name, language).filter(
      ({ vital }) => !current().some(question => question.vital === vital),
    );
    if (missing.length === 0) return refuse(t('followUps.editor.alreadyAsked'));
    edit(list => {
      if (list.length === 1 && isUntouched(list[0])) list.pop();
      list.push(...missing.map(question => toEditable({ ...question, id: newKey() })));
      return '';
    });
  }

  const insert = (place, question) =>
    edit(list => {
      list.splice(place, 0, question);
      return question.id;
    });

  return {
    fields,
    openId,
    open,
    refusal,
    addReadyMade,
    add: () => insert(fields.length, toEditable()),
    // A template records each vital once.
    duplicate: place => insert(place + 1, { ...current()[place], id: newKey(), vital: null }),
    remove: place => edit(list => void list.splice(place, 1)),
    move: (place, step) =>
      edit(list => void list.splice(place + step, 0, ...list.splice(place, 1))),
    update: (place, change) => edit(list => void (list[place] = change(list[place]))),
  };
}
