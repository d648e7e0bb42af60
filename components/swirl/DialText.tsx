import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { FONT_CLASSES } from '@/components/AppText';

interface DialTextProps {
  children: string;
  fontSize: number;
  lineHeight?: number;
  /** The geometry's `textScale`, for a label. */
  scale?: number;
  color: string;
  weight?: keyof typeof FONT_CLASSES;
}

/** One line, which the system does not scale: the geometry decides how much of the user's text size fits. */
export function DialText({
  children,
  fontSize,
  lineHeight,
  scale = 1,
  color,
  weight = 'regular',
}: DialTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={`max-w-full text-center ${FONT_CLASSES[weight]}`}
      style={{ color, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }}
    >
      {children}
    </Text>
  );
}
