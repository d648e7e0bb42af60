import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import type { SwirlView } from '@/domain/api/swirl';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { describeCenter } from './describeCenter';

const VARIANTS = {
  stacked: { avatarSize: 96, classes: '', textClasses: 'text-center' },
  row: { avatarSize: 64, classes: 'flex-1 flex-row', textClasses: '' },
  compact: { avatarSize: 40, classes: 'flex-1 flex-row', textClasses: '' },
};

export function CenterHeading({
  view,
  variant,
}: {
  view: SwirlView;
  variant: keyof typeof VARIANTS;
}): ReactElement {
  const { title, subtitle } = describeCenter(view, useSignedInWorker().tenant.name);
  const { avatarSize, classes, textClasses } = VARIANTS[variant];
  const isCompact = variant === 'compact';
  const lineCount = isCompact ? 1 : undefined;
  return (
    <View className={`items-center gap-3 ${classes}`}>
      {view.center ? (
        <Avatar person={view.center} size={avatarSize} />
      ) : (
        <IconTile icon="business-outline" size={avatarSize} />
      )}
      <View className="max-w-full shrink">
        <AppText
          variant={isCompact ? 'rowTitle' : 'title'}
          role="heading"
          aria-level={2}
          numberOfLines={lineCount}
          className={textClasses}
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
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
