import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOST_DECIMALS } from 'rules/schemas/templates.js';
import { VITALS } from 'rules/vitals.js';
import { optionsFrom } from '../../../i18n/format';
import { Fill, Row, Stack, Text } from '../../common';
import { ChoiceField, TextField } from '../../forms';

/** Two number fields side by side, labelled by the last part of their `fields`. */
export function NumberPair({ form, at, fields, hint }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row gap="md" style={styles.pair}>
        {fields.map(field => (
          <Fill key={field}>
            <TextField
              form={form}
              name={at(field)}
              label={t(`followUps.editor.${field.split('.').pop()}`)}
              keyboardType="numbers-and-punctuation"
            />
          </Fill>
        ))}
      </Row>
      <Text variant="detail" color="muted">
        {hint}
      </Text>
    </Stack>
  );
}

export function NumberFields({ form, at, vital, onVitalPicked }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  return (
    <>
      <ChoiceField
        form={form}
        name={at('vital')}
        label={t('vital')}
        isOptional
        options={optionsFrom(VITALS, 'readings.vitals')}
        hint={vital ? t(`vitalHints.${vital}`) : undefined}
        onPicked={onVitalPicked}
      />
      {!vital && <TextField form={form} name={at('unit')} label={t('unit')} isOptional />}
      <ChoiceField
        form={form}
        name={at('decimals')}
        label={t('decimals')}
        isOptional
        options={range(MOST_DECIMALS + 1).map(value => ({ value, label: String(value) }))}
      />
      <NumberPair form={form} at={at} fields={['min', 'max']} hint={t('boundsHint')} />
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
