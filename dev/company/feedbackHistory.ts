import { getUtcOffsetMinutes, isWeekday, parseDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { Calendar } from './calendar';
import type { HistoryContext } from './history';
import type { PlannedWorker } from './plan';
import type { SeededRandom } from './random';

const FEEDBACK_INTERVAL_DAYS = 190;
const OFFICE_OPENING_HOUR = 9;
const OFFICE_HOUR_COUNT = 8;

const SHARED_FEEDBACK = [
  'Your summary for the quarterly review was short, clear and easy to act on. Two other teams have since copied the format.',
  'Thank you for staying with the customer escalation until it was properly closed. They mentioned you by name.',
  'You raised the scheduling risk three weeks before anyone else saw it, and that gave us time to replan.',
  'The newest people on the team keep telling me how much time you make for them. It shows in how fast they settle in.',
  'The proposal was strong. Next time, share a rough draft sooner so that the rest of us can help shape it.',
  'You ran a difficult meeting calmly and made sure the quieter people were heard.',
  'The handover notes were so complete that nobody had to call you once while you were away.',
  'Good call to cut the scope rather than move the date. The part we delivered is the part people use.',
];

const MANAGER_ONLY_FEEDBACK = [
  'Ready for a larger project. I would like to try them as lead on something that crosses teams next quarter.',
  'Takes on too much and is slow to ask for help. We have agreed to review priorities together every week.',
  'Has carried much of the on-call and cover work this year. Worth recognising at the next review.',
];

const NOTES = [
  'Wants to try mentoring. Pair with the next new starter.',
  'Prefers one-to-ones in the morning, with the agenda shared the day before.',
  'Asked about a conference budget. Check with Finance before our next one-to-one.',
  'Interested in moving closer to customers. Suggest shadowing a few calls.',
  'Promised to come back with an answer on the training course.',
];

/** Interval 0 is the most recent. The result may precede the hire. */
function pickDayInInterval(random: SeededRandom, worker: PlannedWorker, intervalIndex: number): number {
  return (worker.exitDay ?? 0) - 1 - FEEDBACK_INTERVAL_DAYS * (intervalIndex + random.getFraction());
}

/** Maps the fraction of `day` onto the tenant's office hours, on the latest weekday up to `day`. */
function moveToOfficeHours(calendar: Calendar, day: number): number {
  const wholeDay = Math.floor(day);
  const date = calendar.getDate(wholeDay);
  if (!isWeekday(date)) return moveToOfficeHours(calendar, day - 1);
  const localTime = parseDate(date).add(OFFICE_OPENING_HOUR + OFFICE_HOUR_COUNT * (day - wholeDay), 'hours');
  const instant = localTime.subtract(getUtcOffsetMinutes(localTime.toDate(), calendar.timeZone), 'minutes');
  return instant.diff(calendar.getTimestamp(0), 'days', true);
}

export function addFeedback(
  { random, calendar, batch, admins }: HistoryContext,
  worker: PlannedWorker,
): void {
  const author = worker.manager ?? admins[0];
  if (author === worker) return;
  const feedbackCount = worker.feedbackCount ?? random.pickItem([1, 1, 2]);
  const usedBodies: string[] = [];
  for (let index = 0; index < feedbackCount; index++) {
    const day = pickDayInInterval(random, worker, index);
    if (day < Math.max(worker.hireDay, author.hireDay) + 14) return;
    const id = random.getUuid();
    const isShared = index === 0 || random.getBoolean(0.6);
    const bodies = isShared ? SHARED_FEEDBACK : MANAGER_ONLY_FEEDBACK;
    const body = random.pickItem(bodies.filter((candidate) => !usedBodies.includes(candidate)));
    usedBodies.push(body);
    const createdDay = moveToOfficeHours(calendar, day);
    const timestamp = calendar.getTimestamp(createdDay);
    batch.addRow('feedback', {
      id,
      worker_id: worker.id,
      author_id: author.id,
      body,
      visibility: isShared ? 'workerAndManager' : 'managerOnly',
      created_at: timestamp,
      updated_at: timestamp,
    });
    if (!isShared) continue;
    batch.addNotification(createdDay, {
      kind: 'feedbackReceived',
      recipientIds: [worker.id],
      title: `${formatFullName(author)} gave you feedback`,
      body: 'Read it on your profile',
      targetId: id,
      mentionedWorkerId: author.id,
    });
  }
}

export function addNote({ random, calendar, batch }: HistoryContext, worker: PlannedWorker): void {
  const day = pickDayInInterval(random, worker, 0);
  if (!worker.manager || day < worker.hireDay || random.getBoolean(0.6)) return;
  const timestamp = calendar.getTimestamp(moveToOfficeHours(calendar, day));
  batch.addRow('private_notes', {
    id: random.getUuid(),
    worker_id: worker.id,
    author_id: worker.manager.id,
    body: random.pickItem(NOTES),
    created_at: timestamp,
    updated_at: timestamp,
  });
}
