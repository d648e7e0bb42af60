import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';

// With less room for the text, `trailing` wraps below it.
const MIN_TEXT_WIDTH = 100;
const CONTENT_CLASSES = 'flex-1 flex-row items-center gap-3 rounded-control px-2.5 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content that is not interactive, such as a chip. A string renders as a caption. */
  trailing?: ReactNode;
  /** Controls of their own, rendered beside the pressable area. */
  actions?: ReactNode;
  chevron?: boolean;
  /** Marks the row whose detail is open. */
  selected?: boolean;
  /** Tints the row without selecting it, as for an unread item. */
  highlighted?: boolean;
  onPress?: () => void;
  /** Replaces the row's text as the accessible name of a pressable row. */
  'aria-label'?: string;
}

/** The row's tint extends 10 points to each side, so that its content aligns with headings. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  chevron,
  selected,
  highlighted,
  onPress,
  'aria-label': label,
}: ListRowProps): ReactElement {
  const flexBasis = useTextScaledLength(MIN_TEXT_WIDTH);
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis }}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {typeof trailing === 'string' ? <AppText variant="caption">{trailing}</AppText> : trailing}
      </View>
      {chevron && <Icon name="chevron-forward" color="muted" size={18} />}
    </>
  );
  return (
    <View
      className={`-mx-2.5 flex-row items-center rounded-control ${selected || highlighted ? 'bg-primary-tint' : ''}`}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          selected={selected}
          onPress={onPress}
          className={`${CONTENT_CLASSES} web:-outline-offset-2`}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          {content}
        </View>
      )}
      {actions ? <View className="flex-row items-center gap-1 pr-2.5">{actions}</View> : null}
    </View>
  );
}
