import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

/** Each font file has one weight. A browser also needs `font-weight`, for the scripts that it takes from the system. */
export const FONT_CLASSES = {
  regular: 'font-body',
  medium: 'font-body-medium web:font-medium',
  semibold: 'font-heading web:font-semibold',
  bold: 'font-heading-bold web:font-bold',
};

const VARIANT_CLASSES = {
  hero: `${FONT_CLASSES.bold} text-[3.5rem] leading-[4rem]`,
  display: `${FONT_CLASSES.bold} text-4xl leading-[2.75rem]`,
  figure: `${FONT_CLASSES.bold} text-2xl`,
  title: `${FONT_CLASSES.bold} text-2xl`,
  section: `${FONT_CLASSES.semibold} text-lg leading-6`,
  rowTitle: `${FONT_CLASSES.semibold} text-base leading-[1.375rem]`,
  button: `${FONT_CLASSES.semibold} text-[0.9375rem] leading-5`,
  body: `${FONT_CLASSES.regular} text-sm leading-[1.375rem]`,
  label: `${FONT_CLASSES.medium} text-sm`,
  segment: `${FONT_CLASSES.medium} text-[0.8125rem] leading-5`,
  caption: `${FONT_CLASSES.regular} text-xs leading-[1.125rem]`,
  captionStrong: `${FONT_CLASSES.medium} text-xs leading-[1.125rem]`,
};

/** For a caption in a container of fixed size. Browsers ignore `maxFontSizeMultiplier`, hence the classes. */
export const SIZE_LIMITED_CAPTION_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  className: 'web:!text-[length:min(0.75rem,14px)] web:!leading-[18px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, section: 2 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for a caption and to `foreground` otherwise. */
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'foreground',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const headingLevel = HEADING_LEVELS[variant];
  return (
    <Text
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      // Without `text-left`, a name in a right-to-left script aligns with the opposite edge.
      className={`min-w-0 text-left ${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...textProps}
    />
  );
}
