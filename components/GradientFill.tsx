import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PRIMARY_GRADIENT } from '@/constants/tokens';

/** Paints the primary gradient behind its siblings. A rounded parent needs `overflow-hidden`. */
export function GradientFill(): ReactElement {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENT}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
