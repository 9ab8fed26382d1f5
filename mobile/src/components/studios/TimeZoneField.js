import { useController } from 'react-hook-form';
import { useTimeZones } from '../../hooks/studios/useStudio';
import { FieldFrame } from '../forms';
import { TimeZoneItem } from './TimeZoneItem';

export function TimeZoneField({ form, name }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const zone = useTimeZones().data?.find(({ id }) => id === field.value) ?? { id: field.value };
  return (
    <FieldFrame error={fieldState.error}>
      <TimeZoneItem zone={zone} onSave={({ timeZone }) => field.onChange(timeZone)} />
    </FieldFrame>
  );
}
