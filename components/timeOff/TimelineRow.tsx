import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import type { Holiday } from '@/domain/api/holidays';
import type { AbsentWorker } from '@/domain/api/timeOff';
import { formatDateRange } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { DEFAULT_HOURS_PER_DAY, formatHours, type DateRange } from '@/domain/rules/timeOff';
import { usePalette } from '@/hooks/usePalette';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { useToday } from '@/hooks/useToday';
import { HOLIDAY_MARKER, STATUS_MARKERS, type Marker } from './RequestStatusChip';
import { getColumnStyle, type TimelineLayout } from './useTimelineLayout';

const BAR_HEIGHT = 28;
const MIN_LABELED_BAR_WIDTH = 74;
const MIN_ICON_BAR_WIDTH = 13;

const ABSENCE_MARKERS = {
  approved: { ...STATUS_MARKERS.approved, label: 'Away' },
  pending: STATUS_MARKERS.pending,
};

// As on the server, locations match whatever their case, accents and punctuation.
const locationCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

type Bar = DateRange & Marker & { id: string };

interface TimelineRowProps {
  worker: AbsentWorker;
  holidays: Holiday[];
  layout: TimelineLayout;
  onPressWorker?: (workerId: string) => void;
}

function listAbsenceBars({ absences }: AbsentWorker): Bar[] {
  return absences.map(({ status, hoursPerDay, ...absence }) => {
    const marker = ABSENCE_MARKERS[status === 'pending' ? 'pending' : 'approved'];
    const isPartDay = hoursPerDay < DEFAULT_HOURS_PER_DAY;
    return {
      ...absence,
      ...marker,
      label: isPartDay ? `${marker.label} ${formatHours(hoursPerDay)} a day` : marker.label,
    };
  });
}

function listHolidayBars(worker: AbsentWorker, holidays: Holiday[]): Bar[] {
  return holidays
    .filter(({ location }) => location === null || locationCollator.compare(location, worker.location) === 0)
    .map(({ id, date }) => ({ ...HOLIDAY_MARKER, id, label: 'Holiday', startDate: date, endDate: date }));
}

function TimelineBar({ bar, layout }: { bar: Bar; layout: TimelineLayout }): ReactElement | null {
  const palette = usePalette();
  const days = layout.days.filter((day) => day >= bar.startDate && day <= bar.endDate);
  if (!days[0]) return null;
  const width = days.length * layout.dayWidth;
  return (
    <View className="absolute h-full px-px" style={getColumnStyle(layout.days, days[0], days.length)}>
      <View
        className="flex-1 flex-row items-center justify-center overflow-hidden rounded-chip"
        style={{ backgroundColor: palette[`${bar.tone}Tint`] }}
      >
        {width >= MIN_LABELED_BAR_WIDTH ? (
          <AppText variant="captionStrong" color={bar.tone} numberOfLines={1} className="flex-1 px-2.5">
            {bar.label}
          </AppText>
        ) : (
          width >= MIN_ICON_BAR_WIDTH && <Icon name={bar.icon} color={bar.tone} size={13} />
        )}
      </View>
    </View>
  );
}

/** Explains the icons of bars that are too short for their label. */
export function TimelineLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-2">
      {Object.values(ABSENCE_MARKERS).map((marker) => (
        <StatusChip key={marker.label} {...marker} />
      ))}
    </View>
  );
}

export function TimelineRow({ worker, holidays, layout, onPressWorker }: TimelineRowProps): ReactElement {
  const today = useToday();
  const height = useTextScaledLength(BAR_HEIGHT);
  const name = formatFullName(worker);
  const absenceBars = listAbsenceBars(worker);
  const descriptions = absenceBars.map(
    ({ label, startDate, endDate }) => `${label}, ${formatDateRange(startDate, endDate, today)}`,
  );
  const rowProps = {
    'aria-label': `${name}: ${descriptions.join('; ')}`,
    className: `rounded-chip py-1 ${layout.nameWidth ? 'flex-row items-center' : 'gap-1'}`,
    children: (
      <>
        <View className="flex-row items-center gap-2 pr-2" style={{ width: layout.nameWidth || '100%' }}>
          <Avatar person={worker} size={BAR_HEIGHT} />
          <AppText variant="caption" color="foreground" className="flex-1">
            {name}
          </AppText>
        </View>
        <View className="grow" style={{ height }}>
          {layout.mondays
            .filter((monday) => monday !== layout.days[0])
            .map((monday) => (
              <View
                key={monday}
                className="absolute h-full border-l border-border"
                style={getColumnStyle(layout.days, monday)}
              />
            ))}
          {[...listHolidayBars(worker, holidays), ...absenceBars].map((bar) => (
            <TimelineBar key={bar.id} bar={bar} layout={layout} />
          ))}
        </View>
      </>
    ),
  };
  return onPressWorker ? (
    <Touchable {...rowProps} onPress={() => onPressWorker(worker.id)} />
  ) : (
    <View {...rowProps} accessible role="group" />
  );
}
