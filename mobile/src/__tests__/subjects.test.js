// A subject that does not exist must fail loudly: its screen would otherwise just never reload.
import fs from 'node:fs';
import path from 'node:path';
import { SUBJECTS } from 'rules/subjects.js';
import { queriesOf, queryClient, reloadSubjects, reloadWhere } from '../api/queryClient';

const SOURCE = path.join(__dirname, '..');

test.each(['patient', undefined, 'constructor'])('the subject %s is refused', subject => {
  const uses = [
    () => queryClient.setQueryData([subject, {}], []),
    () => queryClient.getQueryData([subject]),
    () => queriesOf(subject),
    () => reloadSubjects([SUBJECTS.tags, subject]),
    () => reloadWhere(subject, Boolean),
  ];
  uses.forEach(use => expect(use).toThrow(`Unknown subject: ${subject}`));
});

test('the app names every subject, and no other', () => {
  const named = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap(
      file => fs.readFileSync(path.join(SOURCE, file), 'utf8').match(/(?<=\bSUBJECTS\.)\w+/g) ?? [],
    );
  expect(new Set(named)).toEqual(new Set(Object.keys(SUBJECTS)));
});
