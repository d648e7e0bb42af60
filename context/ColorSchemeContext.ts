import { createContext } from 'react';
import type { ColorScheme } from '@/constants/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');
