import { t } from 'i18next';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { confirm } from '../../services/feedback';

async function askToRepeat({ createAnew }) {
  const repeats = await confirm({
    title: t('common.earlierTry.title'),
    message: t('common.earlierTry.hint'),
    confirmLabel: t('common.earlierTry.again'),
  });
  if (!repeats) throw Object.assign(new Error(), { code: 'saved_earlier' });
  return createAnew();
}

/**
 * Gives `(values, context) => create({...values, ...context, id})`, which creates once however often
 * it is tried. `context` is what the user did not type, such as the revision that they saw.
 *
 * If a try was saved but its answer lost, and the values have been changed since, the result is that
 * of `amend({id, changes, firstTry, createAnew})`. `changes` are the values that differ from an
 * earlier try, and `createAnew(context?)` saves them all under a new id. Without `amend`, the user
 * is asked. A draft can keep the `id` among its values; after a restart, `firstTry` is then empty.
 */
export function useCreate(create, amend = askToRepeat) {
  const current = useRef(null);

  async function attempt({ id: keptId, ...values }, context) {
    current.current ??= { id: keptId ?? uuid(), tries: [], isStored: false };
    const { id, tries, isStored } = current.current;
    try {
      // After an amendment, a repeat of the first try would be answered without undoing it.
      if (!isStored) return await create({ ...values, ...context, id });
    } catch (error) {
      if (error.isTemporary) tries.push(values);
      if (error.code !== 'id_in_use') throw error;
    }
    if (tries.length === 0) tries.push({});
    const isMended = (value, field) => tries.some(one => !isEqual(one[field], value));
    const changes = pickBy(values, isMended);
    if (context && isEmpty(changes)) return undefined;
    current.current.isStored = true;
    tries.push(values);
    return amend({
      id,
      changes,
      firstTry: tries[0],
      createAnew(newContext = context) {
        current.current = null;
        return attempt(values, newContext);
      },
    });
  }
  return attempt;
}
