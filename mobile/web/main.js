import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { AppRegistry } from 'react-native';
import { App } from '../src/App';

const FONTS = [
  ['Inter', interRegular, { weight: '400', display: 'swap' }],
  ['Inter', interBold, { weight: '700', display: 'swap' }],
  ['MaterialDesignIcons', icons, { display: 'block' }],
];

FONTS.forEach(([family, url, options]) =>
  document.fonts.add(new FontFace(family, `url(${url})`, options)),
);

AppRegistry.registerComponent('AfibDoctor', () => App);
AppRegistry.runApplication('AfibDoctor', { rootTag: document.getElementById('root') });
