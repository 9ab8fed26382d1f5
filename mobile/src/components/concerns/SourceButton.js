import { useTranslation } from 'react-i18next';
import { LinkButton } from '../common';

const SOURCES = {
  message: ({ detail: { threadId, seq } }) => ({
    icon: 'message-text-outline',
    to: 'Thread',
    params: { threadId, seq },
  }),
  answer: ({ sourceId }) => ({
    icon: 'clipboard-text-outline',
    to: 'FollowUp',
    params: { assignmentId: sourceId },
  }),
  reading: ({ patientId, detail }) => ({
    icon: 'chart-line',
    to: 'PatientFile',
    params: { patientId, section: detail.kind },
  }),
};

export function SourceButton({ concern }) {
  const { t } = useTranslation();
  const { source } = concern;
  return (
    <LinkButton
      mode="text"
      label={t(`concerns.openSource.${source}`)}
      {...SOURCES[source](concern)}
    />
  );
}
