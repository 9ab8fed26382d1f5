// The check that runs after every test of the app finds each kind of wrong prop.
import { render } from '@testing-library/react-native';
import { Image, ScrollView, Switch, Text, TextInput, View } from 'react-native';
import { Path } from 'react-native-svg';
import { takeWrongProps } from '../../jest/nativeProps/check';

test.each([
  [View, { accessible: 'yes' }, "View: accessible is 'yes'"],
  [View, { role: 'textbox' }, "View: role is 'textbox'"],
  [View, { 'aria-valuenow': '3' }, "View: aria-valuenow is '3'"],
  [View, { accessibilityState: { selected: 1 } }, 'View: accessibilityState is { selected: 1 }'],
  [View, { style: [false, { position: 'fixed' }] }, "View: style.position is 'fixed'"],
  [View, { style: { width: NaN } }, 'View: style.width is NaN'],
  [View, { children: [null, 0] }, 'View: 0 is outside a Text'],
  [Text, { numberOfLines: '2' }, "Text: numberOfLines is '2'"],
  [TextInput, { value: 120 }, 'TextInput: value is 120'],
  [TextInput, { inputMode: 'number' }, "TextInput: inputMode is 'number'"],
  [Image, { resizeMethod: 'full' }, "Image: resizeMethod is 'full'"],
  [ScrollView, { horizontal: 0 }, 'ScrollView: horizontal is 0'],
  [Switch, { disabled: '' }, "RCTSwitch: disabled is ''"],
  [Path, { d: 5 }, 'RNSVGPath: d is 5'],
])('wrong prop %# is found', (Component, props, problem) => {
  render(<Component {...props} />);
  expect(takeWrongProps()).toContainEqual(expect.stringContaining(problem));
});
