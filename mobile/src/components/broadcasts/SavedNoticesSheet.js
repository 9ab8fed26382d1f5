import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cutText } from 'rules/text.js';
import { useSavedNotices } from '../../hooks/broadcasts/useSavedNotices';
import { EmptyState, Fill, IconButton, ListItem, PagedList, Row, Sheet } from '../common';
import { SavedNoticeForm } from './SavedNoticeForm';

const PREVIEW_LENGTH = 60;

function opening(text) {
  const start = cutText(text, PREVIEW_LENGTH);
  return (start === text ? text : `${start}…`).replace(/\s+/g, ' ');
}

export function SavedNoticesSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const query = useSavedNotices();
  const current = query.data?.find(({ id }) => id === edited?.id) ?? edited;
  const renderItem = notice => (
    <Row gap="xs">
      <Fill>
        <ListItem
          icon="bookmark-outline"
          title={notice.title}
          detail={opening(notice.text)}
          onPress={() => onPick(notice)}
        />
      </Fill>
      <IconButton
        label={t('broadcasts.saved.editNamed', notice)}
        icon="pencil-outline"
        onPress={() => setEdited(notice)}
      />
    </Row>
  );
  return (
    <Sheet holdsList title={t('broadcasts.saved.title')} onClose={onClose}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="bookmark-multiple-outline"
            title={t('broadcasts.saved.empty')}
            hint={t('broadcasts.saved.emptyHint')}
          />
        }
      />
      {edited && <SavedNoticeForm notice={current} onClose={() => setEdited(null)} />}
    </Sheet>
  );
}
