import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { PALETTES } from '@/constants/tokens';
import { useActiveColorScheme } from './usePalette';

export function useNavigationTheme(): Theme {
  const scheme = useActiveColorScheme();
  return useMemo(() => {
    const { primary, page, card, foreground, border, dangerFill } = PALETTES[scheme];
    const colors = { primary, background: page, card, text: foreground, border, notification: dangerFill };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [scheme]);
}
