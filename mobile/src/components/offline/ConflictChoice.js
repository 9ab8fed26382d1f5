import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { conflictingFields, settleConflict } from '../../services/edits/queue';
import { Button } from '../common';
import { ConflictSheet } from '../forms';
import { partOf } from './conflictParts';

/** For an edit that a colleague's beat to the server by a moment. */
export function ConflictChoice({ edit }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const conflicts = conflictingFields(edit).map(field => ({
    ...partOf(field),
    field,
    mine: edit.changes[field],
    theirs: edit.refusal.theirs[field],
  }));
  return (
    <>
      <Button
        icon="compare-horizontal"
        label={t('offline.compare')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConflictSheet
          conflicts={conflicts}
          onChosen={sides => settleConflict(edit, sides)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
