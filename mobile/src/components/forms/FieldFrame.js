import { useTranslation } from 'react-i18next';
import { sizes } from '../../config/theme';
import { useMarkedField } from '../../hooks/common/useProblemScroll';
import { Fill, Icon, Row, Stack, Text } from '../common';

/** A control's label above it and its hint or error below. `error` is react-hook-form's. */
export function FieldFrame({ label, isOptional, hint, error, counter, children }) {
  const { t } = useTranslation();
  const problem = error?.message ?? error?.root?.message;
  const ref = useMarkedField(Boolean(problem));
  return (
    <Stack gap="xs" ref={ref} collapsable={false}>
      {label && <Text variant="label">{isOptional ? t('common.optional', { label }) : label}</Text>}
      {children}
      {Boolean(problem || hint || counter) && (
        <Row gap="xs">
          {problem && <Icon name="alert-circle" size={sizes.iconSmall} color="danger" />}
          <Fill>
            <Text variant="detail" color={problem ? 'danger' : 'muted'} role={problem && 'alert'}>
              {problem ?? hint}
            </Text>
          </Fill>
          {counter}
        </Row>
      )}
    </Stack>
  );
}
