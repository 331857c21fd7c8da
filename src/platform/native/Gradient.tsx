import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { Gradient as Port } from '../ports/shell';

export const Gradient: Port = ({ from, to }) => (
  <LinearGradient
    pointerEvents="none"
    colors={[from, to]}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={StyleSheet.absoluteFill}
  />
);
