import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Holiday } from '@/domain/api/holidays';
import type { AbsentWorker } from '@/domain/api/timeOff';
import type { DateRange } from '@/domain/rules/timeOff';
import { HolidayList } from './HolidayList';
import { TimelineHeader } from './TimelineHeader';
import { TimelineRow } from './TimelineRow';
import { useTimelineLayout } from './useTimelineLayout';

interface AbsenceTimelineProps {
  /** Up to a year. Only its weekdays get a column. */
  range: DateRange;
  workers: AbsentWorker[];
  holidays: Holiday[];
}

/** A grid of workers by weekdays, with a bar for each absence and public holiday. */
export function AbsenceTimeline({ range, workers, holidays }: AbsenceTimelineProps): ReactElement {
  const layout = useTimelineLayout(range);
  return (
    <View onLayout={layout.onLayout}>
      <TimelineHeader layout={layout} holidays={holidays} />
      {workers.map((worker) => (
        <TimelineRow key={worker.id} worker={worker} holidays={holidays} layout={layout} />
      ))}
      <HolidayList holidays={holidays} />
    </View>
  );
}
