import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from 'rules/schemas/imports.js';
import { Card, EmptyState, Fact, ScrollPage } from '../common';

const FACTS = ['needed', 'optional', 'idNumber', 'limits'];

/** What a patient list has to look like. */
export function ImportGuide() {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <EmptyState
        icon="file-table-outline"
        title={t('imports.intro')}
        hint={t('imports.introHint')}
      />
      <Card gap="smd">
        {FACTS.map(fact => (
          <Fact
            key={fact}
            label={t(`imports.guide.${fact}.label`)}
            value={t(`imports.guide.${fact}.text`, {
              rows: MAX_IMPORT_ROWS,
              megabytes: MAX_IMPORT_MEGABYTES,
            })}
          />
        ))}
      </Card>
    </ScrollPage>
  );
}
