import type { ReactElement } from 'react';
import { Text } from 'react-native';

const FONT_CLASSES = { regular: 'font-body', medium: 'font-body-medium', bold: 'font-heading-bold' };

interface DialTextProps {
  children: string;
  fontSize: number;
  lineHeight?: number;
  color: string;
  weight?: keyof typeof FONT_CLASSES;
}

/** One line at a fixed size, which the geometry relies on. The list view follows the user's text size. */
export function DialText({ children, weight = 'regular', ...style }: DialTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={`max-w-full text-center ${FONT_CLASSES[weight]}`}
      style={style}
    >
      {children}
    </Text>
  );
}
