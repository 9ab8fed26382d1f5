import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { Card, Fill, Row, Text } from '../common';

/** One numbered part of the composer. All are on one page, so that no tap is spent on "Next". */
export function Step({ number, title, action, children }) {
  return (
    <Card gap="smd">
      <Row>
        <View style={styles.number} aria-hidden>
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <Fill>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </Fill>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
