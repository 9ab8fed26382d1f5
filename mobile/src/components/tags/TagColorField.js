import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TAG_COLORS } from 'rules/schemas/tags.js';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, sizes } from '../../config/theme';
import { Icon, Row } from '../common';
import { FieldFrame } from '../forms';

// In the order of TAG_COLORS.
const COLOR_NAMES = ['wine', 'green', 'brown', 'blue', 'purple', 'grey'];

export function TagColorField({ form, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <FieldFrame label={t('tags.color')}>
      <Row wraps role="radiogroup" aria-label={t('tags.color')}>
        {TAG_COLORS.map((color, index) => (
          <TouchableRipple
            key={color}
            role="radio"
            aria-label={t(`tags.colors.${COLOR_NAMES[index]}`)}
            aria-checked={field.value === color}
            borderless
            onPress={() => field.onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            <Icon name="check" color={field.value === color ? 'onPrimary' : 'transparent'} />
          </TouchableRipple>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
