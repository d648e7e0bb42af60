import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

const VARIANT_CLASSES = {
  hero: 'font-heading-bold text-[3.5rem] leading-[4rem]',
  display: 'font-heading-bold text-4xl leading-[2.75rem]',
  figure: 'font-heading-bold text-2xl',
  title: 'font-heading-bold text-2xl',
  section: 'font-heading text-lg leading-6',
  rowTitle: 'font-heading text-base leading-[1.375rem]',
  button: 'font-heading text-[0.9375rem] leading-5',
  body: 'font-body text-sm leading-[1.375rem]',
  label: 'font-body-medium text-sm',
  segment: 'font-body-medium text-[0.8125rem] leading-5',
  caption: 'font-body text-xs leading-[1.125rem]',
  captionStrong: 'font-body-medium text-xs leading-[1.125rem]',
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
