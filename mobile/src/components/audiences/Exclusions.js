// The tags and individuals taken out of an audience. Never folded away while it holds any.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { Button, Row, Stack } from '../common';
import { TagChoice } from './GroupChoices';
import { PatientChoice } from './PatientChoice';

export function Exclusions({ exclude, onChange }) {
  const { t } = useTranslation();
  const [isOpened, setIsOpened] = useState(false);
  const { tagIds = [], patientIds = [] } = exclude ?? {};
  const change = changes => {
    setIsOpened(true);
    onChange({ tagIds, patientIds, ...changes });
  };

  if (!isOpened && tagIds.length + patientIds.length === 0) {
    return (
      <Row>
        <Button
          mode="text"
          icon="account-minus-outline"
          label={t('audiences.leaveOut')}
          onPress={() => setIsOpened(true)}
        />
      </Row>
    );
  }
  return (
    <Stack gap="xxs" style={styles.exclusions}>
      <TagChoice
        label={t('audiences.exceptTags')}
        ids={tagIds}
        onChange={ids => change({ tagIds: ids })}
      />
      <PatientChoice
        label={t('audiences.exceptPatients')}
        ids={patientIds}
        onChange={ids => change({ patientIds: ids })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  exclusions: {
    marginTop: space.xs,
    paddingTop: space.smd,
    borderTopWidth: sizes.line,
    borderTopColor: colors.divider,
  },
});
