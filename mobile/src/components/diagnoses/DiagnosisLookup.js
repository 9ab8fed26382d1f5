// Finds a diagnosis in the bundled list or the studio's own, or takes it as typed.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { termNamed } from 'rules/diagnosisTerms.js';
import { matchKey } from 'rules/text.js';
import { useCreateDiagnosis, useDiagnosisSearch } from '../../hooks/diagnoses/useDiagnoses';
import { errorMessage } from '../../i18n/errors';
import { Banner, ListItem, QueryView, ScrollPage, SearchBar, Sheet, Stack } from '../common';

const FIRST_SUGGESTIONS = 'I48';

export function DiagnosisLookup({ onPick, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);
  const [error, setError] = useState(null);
  const query = useDiagnosisSearch(q ?? FIRST_SUGGESTIONS);
  const { attempt } = useCreateDiagnosis();
  const pick = body => attempt(body).then(onPick, setError);
  const isNew =
    q && !termNamed(q) && !query.data?.some(({ label }) => matchKey(label) === matchKey(q));

  return (
    <Sheet holdsList title={t('tags.addDiagnosis')} onClose={onClose}>
      <ScrollPage>
        <SearchBar autoFocus label={t('tags.searchDiagnosis')} onSearch={setQ} />
        {error && <Banner tone="danger" text={errorMessage(error)} />}
        <Stack gap="xs">
          <QueryView query={query} rows={3}>
            {matches =>
              matches.map(({ id, name, conceptId, code }) => (
                <ListItem
                  key={conceptId ?? id}
                  title={name}
                  detail={code}
                  onPress={() => (id ? onPick({ id }) : pick({ label: name, conceptId }))}
                />
              ))
            }
          </QueryView>
          {isNew && (
            <ListItem
              icon="pencil-plus-outline"
              title={t('tags.useTyped', { text: q })}
              onPress={() => pick({ label: q })}
            />
          )}
        </Stack>
      </ScrollPage>
    </Sheet>
  );
}
