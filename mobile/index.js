import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { followStayReachable } from './src/services/push/stayReachable';

followStayReachable();

AppRegistry.registerComponent('AfibDoctor', () => App);
