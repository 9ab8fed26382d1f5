import i18next from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TAG_COLORS } from 'rules/schemas/tags.js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, sizes } from '../../config/theme';
import { Icon } from '../common';
import { FieldFrame } from '../forms';

// In the order of TAG_COLORS.
const COLOR_NAMES = ['wine', 'green', 'brown', 'blue', 'purple', 'grey'];

export function describeColor(color) {
  const name = COLOR_NAMES[TAG_COLORS.indexOf(color)];
  return name ? i18next.t(`tags.colors.${name}`) : color;
}

export function TagColorField({ form, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <FieldFrame label={t('tags.color')}>
      <View role="radiogroup" aria-label={t('tags.color')} style={styles.swatches}>
        {TAG_COLORS.map(color => (
          <TouchableRipple
            key={color}
            role="radio"
            aria-label={describeColor(color)}
            aria-checked={field.value === color}
            borderless
            onPress={() => field.onChange(color)}
            style={styles.swatch}
          >
            <Icon
              name={field.value === color ? 'check-circle' : 'circle'}
              size={sizes.touch}
              color={color}
            />
          </TouchableRipple>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
