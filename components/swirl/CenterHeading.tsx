import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import type { SwirlView } from '@/domain/api/swirl';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { describeCenter } from './describeCenter';

const VARIANTS = {
  stacked: {
    avatarSize: 96,
    titleVariant: 'title',
    lineCount: undefined,
    classes: '',
    textClasses: 'text-center',
  },
  row: { avatarSize: 64, titleVariant: 'title', lineCount: 2, classes: 'flex-1 flex-row', textClasses: '' },
  compact: {
    avatarSize: 40,
    titleVariant: 'rowTitle',
    lineCount: 1,
    classes: 'flex-1 flex-row',
    textClasses: '',
  },
} as const;

export function CenterHeading({
  view,
  variant,
}: {
  view: SwirlView;
  variant: keyof typeof VARIANTS;
}): ReactElement {
  const { title, subtitle } = describeCenter(view, useSignedInWorker().tenant.name);
  const { avatarSize, titleVariant, lineCount, classes, textClasses } = VARIANTS[variant];
  return (
    <View className={`items-center gap-3 ${classes}`}>
      {view.center ? (
        <Avatar person={view.center} size={avatarSize} />
      ) : (
        <IconTile icon="business-outline" size={avatarSize} />
      )}
      <View className="max-w-full shrink">
        <AppText
          variant={titleVariant}
          role="heading"
          aria-level={2}
          numberOfLines={lineCount}
          className={textClasses}
        >
          {title}
        </AppText>
        <AppText
          variant={variant === 'compact' ? 'caption' : 'body'}
          color="muted"
          numberOfLines={lineCount}
          className={textClasses}
        >
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}
