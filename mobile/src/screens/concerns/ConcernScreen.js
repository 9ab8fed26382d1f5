// One concern, open or ended: where an alert or an escalation mail leads.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldConcerns } from 'rules/concerns.js';
import { Button, Card, QueryView, Row, Screen, ScrollPage } from '../../components/common';
import { ConcernFacts } from '../../components/concerns/ConcernCard';
import { ConcernPatient } from '../../components/concerns/ConcernPatient';
import { ConcernState } from '../../components/concerns/ConcernState';
import { LevelPill, levelStyles } from '../../components/concerns/LevelPill';
import { PatientConcerns } from '../../components/concerns/PatientConcerns';
import { ResolveSheet } from '../../components/concerns/ResolveSheet';
import { SourceButton } from '../../components/concerns/SourceButton';
import { TakeButton } from '../../components/concerns/TakeButton';
import { EscalationSteps } from '../../components/duty/EscalationSteps';
import { useConcern } from '../../hooks/concerns/useConcerns';
import { identifyBriefly } from '../../i18n/format';

function Details({ concern }) {
  const { t } = useTranslation();
  const { id, isOpen, level, patient } = concern;
  const [resolving, setResolving] = useState(null);
  return (
    <ScrollPage>
      <Card role="article" gap="xs" style={isOpen && levelStyles[level]}>
        {isOpen && (
          <Row>
            <LevelPill level={level} />
          </Row>
        )}
        <ConcernFacts concern={concern} isUrgent={isOpen && level === 'urgent'} />
        <ConcernState concern={concern} />
        <Row>
          <SourceButton concern={concern} />
        </Row>
        {isOpen && (
          <Row wraps>
            <TakeButton grows concerns={[concern]} />
            <Button
              grows
              mode="outlined"
              label={t('concerns.resolve')}
              onPress={() => setResolving([{ patient, groups: foldConcerns([concern]) }])}
            />
          </Row>
        )}
      </Card>
      <EscalationSteps concern={concern} />
      <ConcernPatient patient={patient} />
      <PatientConcerns patient={patient} exceptId={id} title={t('concerns.alsoOpen')} />
      {resolving && <ResolveSheet rows={resolving} onClose={() => setResolving(null)} />}
    </ScrollPage>
  );
}

export function ConcernScreen({ route }) {
  const { t } = useTranslation();
  const query = useConcern(route.params.concernId);
  return (
    <Screen
      title={t('concerns.title')}
      subtitle={query.data && identifyBriefly(query.data.patient)}
    >
      <QueryView query={query}>
        {concern => <Details key={concern.id} concern={concern} />}
      </QueryView>
    </Screen>
  );
}
