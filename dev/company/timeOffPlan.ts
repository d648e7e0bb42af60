import range from 'lodash/range';
import { getYear } from '@/domain/rules/dates';
import type { RequestStatus } from '@/domain/rules/timeOff';
import type { Calendar } from './calendar';
import type { HistoryContext } from './history';
import { PUBLIC_HOLIDAYS } from './offices';
import type { PlannedWorker } from './plan';
import type { SeededRandom } from './random';

export const GRANTED_HOURS = { Vacation: 200, 'Sick leave': 80, Volunteering: 8 } as const;
export type TimeOffTypeName = keyof typeof GRANTED_HOURS;

const BOOKING_HORIZON_DAYS = 84;
const COMMENTS = [
  'Family visit',
  'Long weekend',
  "A friend's wedding",
  'School holidays',
  'Moving house',
  'Hiking trip',
];

/** Lies within one Monday-to-Friday week. */
export interface PlannedRequest {
  typeName: TimeOffTypeName;
  startDay: number;
  endDay: number;
  /** In the past, and possibly fractional. */
  createdDay: number;
  status: RequestStatus;
  comment?: string;
}

function planRequestInWeek(random: SeededRandom, mondayDay: number): PlannedRequest {
  if (mondayDay < -7 && random.getBoolean(0.15)) {
    const startDay = mondayDay + random.getInteger(0, 3);
    const endDay = startDay + random.getInteger(0, 1);
    return { typeName: 'Sick leave', startDay, endDay, createdDay: startDay, status: 'approved' };
  }
  const dayCount = random.pickItem([1, 1, 2, 3, 5, 5]);
  const startDay = mondayDay + random.pickItem([0, 5 - dayCount]);
  const isPending = startDay > 14 && random.getBoolean(0.12);
  const decidedStatus = random.getBoolean(0.92)
    ? 'approved'
    : random.pickItem(['denied', 'cancelled'] as const);
  return {
    typeName: dayCount === 1 && random.getBoolean(0.15) ? 'Volunteering' : 'Vacation',
    startDay,
    endDay: startDay + dayCount - 1,
    createdDay: isPending
      ? -6 * random.getFraction()
      : Math.min(startDay - 7, -2) - 30 * random.getFraction(),
    status: isPending ? 'pending' : decidedStatus,
    comment: dayCount > 1 && random.getBoolean(0.3) ? random.pickItem(COMMENTS) : undefined,
  };
}

function includesHoliday(calendar: Calendar, worker: PlannedWorker, request: PlannedRequest): boolean {
  const monthsAndDays = range(request.startDay, request.endDay + 1).map((day) =>
    calendar.getDate(day).slice(5),
  );
  return PUBLIC_HOLIDAYS.some(
    ({ monthAndDay, location }) =>
      (location ?? worker.location) === worker.location && monthsAndDays.includes(monthAndDay),
  );
}

function truncateAtYearEnd(calendar: Calendar, request: PlannedRequest): PlannedRequest {
  const lastDayOfYear = calendar.getDay(`${getYear(calendar.getDate(request.startDay))}-12-31`);
  return { ...request, endDay: Math.min(request.endDay, lastDayOfYear) };
}

/** The worker's fixed requests, then random ones since the start of last year. No two overlap. */
export function planRequests(
  { random, calendar, weeksPerRequest }: HistoryContext,
  worker: PlannedWorker,
): PlannedRequest[] {
  const fixedRequests = worker.fixedRequests ?? [];
  const requests = [...fixedRequests];
  const firstDay = calendar.getDay(`${calendar.currentYear - 1}-01-01`);
  const firstMondayDay = firstDay + ((calendar.weekStartDay - firstDay) % 7);
  // Some workers have taken no time off for over six months.
  const limitDay =
    worker.exitDay ?? (!worker.fixedRequests && random.getBoolean(0.05) ? -200 : BOOKING_HORIZON_DAYS);
  for (let slotStartDay = firstMondayDay; slotStartDay < limitDay; slotStartDay += 7 * weeksPerRequest) {
    const request = planRequestInWeek(random, slotStartDay + 7 * random.getInteger(0, weeksPerRequest - 1));
    const isDuringEmployment = request.createdDay > worker.hireDay && request.endDay < limitDay;
    const hasOverlap = fixedRequests.some(
      ({ startDay, endDay }) => startDay <= request.endDay && request.startDay <= endDay,
    );
    if (isDuringEmployment && !hasOverlap && !includesHoliday(calendar, worker, request))
      requests.push(request);
  }
  return requests.map((request) => truncateAtYearEnd(calendar, request));
}
