// Stands in for `app.css`. Under Jest, NativeWind neither loads its styles nor wraps React Native's components.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import styles from '../../.cache/jest-styles.json';

injectData(styles);
