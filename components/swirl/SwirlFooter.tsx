import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { countRingPages } from '@/domain/rules/swirl';
import type { SwirlMode } from '@/hooks/swirl/useSwirlMode';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTextScale } from '@/hooks/useTextScaledLength';
import { RingPager } from './RingPager';
import { TimeTravelSlider } from './TimeTravelSlider';

// At the default text size. Below it, the toggles lose their labels and the hint is shorter.
const MIN_WIDTH_FOR_LABELS = 640;

/** At a fixed size, so that large text leaves the dial its room. */
function GestureHint({ isNarrow }: { isNarrow: boolean }): ReactElement {
  return (
    <Text allowFontScaling={false} className="max-w-full text-center font-body text-[12px] text-muted">
      {isNarrow
        ? 'Drag to spin · hold for the profile'
        : 'Drag to spin · tap to center · hold for the profile'}
    </Text>
  );
}

interface SwirlFooterProps {
  mode: SwirlMode;
  page: number;
  total: number;
  onChangePage: (page: number) => void;
  isListShown: boolean;
  onToggleList: () => void;
}

export function SwirlFooter({
  mode: { lens, highlight, timeTravel, selectMode },
  page,
  total,
  onChangePage,
  isListShown,
  onToggleList,
}: SwirlFooterProps): ReactElement {
  const isPhone = useLayout() === 'phone';
  const { width, onLayout } = useMeasuredSize();
  const isNarrow = width < MIN_WIDTH_FOR_LABELS * useTextScale();
  const pager = countRingPages(total) > 1 && <RingPager page={page} total={total} onChange={onChangePage} />;
  const monthSlider = timeTravel && (
    <TimeTravelSlider date={timeTravel.date} onChange={(date) => selectMode({ timeTravel: { date } })} />
  );
  const hasHint = !pager && !monthSlider && !isListShown && total > 0;
  const listToggle = {
    icon: isListShown ? 'planet-outline' : 'list-outline',
    label: isListShown ? 'Dial view' : 'List view',
    onPress: onToggleList,
  } as const;
  const timeTravelToggle = {
    icon: timeTravel ? 'close' : 'time-outline',
    label: timeTravel ? 'End time travel' : 'Time travel',
    onPress: () => selectMode(timeTravel ? {} : { timeTravel: {} }),
  } as const;
  const hasCompactToggles = isNarrow || timeTravel !== undefined;
  const sideClasses = hasCompactToggles ? 'w-target' : 'min-w-36';

  function renderToggle(props: typeof listToggle | typeof timeTravelToggle): ReactElement {
    return hasCompactToggles ? <IconButton variant="outline" {...props} /> : <Pill {...props} />;
  }

  return (
    <View onLayout={onLayout} className={`flex-row items-end gap-2 ${isPhone ? 'px-4 pb-2' : 'px-6 pb-4'}`}>
      <View className={`items-start ${sideClasses}`}>{renderToggle(listToggle)}</View>
      <View className="min-h-target flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-6 gap-y-2">
        {pager}
        {monthSlider}
        {hasHint && <GestureHint isNarrow={isNarrow} />}
      </View>
      <View className={`items-end ${sideClasses}`}>
        {!lens && !highlight && renderToggle(timeTravelToggle)}
      </View>
    </View>
  );
}
