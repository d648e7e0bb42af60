import { isEmployedOn, pickEntryDay, type HistoryContext } from './history';
import type { PlannedJob, PlannedWorker } from './plan';

const RATED_YEAR_COUNT = 4;
const RATING_SCORES = [1, 2, 2, 2, 2, 3, 3];

export interface JobPeriod {
  job: PlannedJob;
  startDay: number;
  endDay?: number;
  startsWithHire: boolean;
  endsWithExit: boolean;
}

export function listJobPeriods(worker: PlannedWorker): JobPeriod[] {
  const { previousEmployment, previousJob, hireDay, exitDay } = worker;
  const periods: JobPeriod[] = [];
  if (previousEmployment) {
    const { hireDay: startDay, exitDay: endDay } = previousEmployment;
    periods.push({ job: previousJob ?? worker, startDay, endDay, startsWithHire: true, endsWithExit: true });
  }
  if (previousJob) {
    const { endDay } = previousJob;
    periods.push({ job: previousJob, startDay: hireDay, endDay, startsWithHire: true, endsWithExit: false });
  }
  periods.push({
    job: worker,
    startDay: previousJob?.endDay ?? hireDay,
    endDay: exitDay,
    startsWithHire: !previousJob,
    endsWithExit: exitDay !== undefined,
  });
  return periods;
}

export function addJobHistory(
  { random, calendar, batch, admins }: HistoryContext,
  worker: PlannedWorker,
): void {
  for (const { job, startDay, endDay, startsWithHire, endsWithExit } of listJobPeriods(worker)) {
    batch.addRow('job_periods', {
      worker_id: worker.id,
      valid_from: calendar.getDate(startDay),
      valid_to: endDay === undefined ? 'infinity' : calendar.getDate(endDay),
      starts_with_hire: startsWithHire,
      ends_with_exit: endsWithExit,
      job_level: job.jobLevel,
      job_title: job.jobTitle,
      org_unit_id: job.unit.id,
      manager_id: job.manager?.id,
    });
  }

  const { id, firstName, lastName, email, jobTitle, jobLevel, location, previousJob } = worker;
  const entity = { entityType: 'worker', entityId: id, workerId: id } as const;
  batch.addAuditEntry(pickEntryDay(random, worker.hireDay), admins[0].id, {
    ...entity,
    action: 'created',
    after: {
      firstName,
      lastName,
      email,
      jobTitle,
      jobLevel,
      location,
      hireDate: calendar.getDate(worker.hireDay),
    },
  });
  if (previousJob && previousJob.jobLevel !== jobLevel) {
    batch.addAuditEntry(previousJob.endDay, admins[0].id, {
      ...entity,
      action: 'updated',
      before: { jobTitle: previousJob.jobTitle, jobLevel: previousJob.jobLevel },
      after: { jobTitle, jobLevel },
    });
  }
}

/** Recent hires fill a position, and recent leavers leave one open or closed. */
export function addPosition({ random, batch }: HistoryContext, worker: PlannedWorker): void {
  const { hireDay, exitDay } = worker;
  if ((exitDay ?? hireDay) < -270) return;
  const vacantState = random.getBoolean(0.8) ? 'open' : 'closed';
  batch.addRow('positions', {
    id: random.getUuid(),
    org_unit_id: worker.unit.id,
    title: worker.jobTitle,
    job_level: worker.jobLevel,
    state: exitDay === undefined ? 'filled' : vacantState,
    worker_id: exitDay === undefined ? worker.id : null,
  });
}

export function addRatings({ random, calendar, batch, admins }: HistoryContext, worker: PlannedWorker): void {
  const years = [];
  for (let year = calendar.currentYear - RATED_YEAR_COUNT + 1; year <= calendar.currentYear; year++) {
    const reviewDay = calendar.getDay(`${year}-11-15`);
    const isEligible = isEmployedOn(worker, reviewDay - 90) && isEmployedOn(worker, reviewDay);
    if (reviewDay < 0 && isEligible) years.push(year);
  }
  const usualPerformance = random.pickItem(RATING_SCORES);
  years.forEach((year, index, ratedYears) => {
    const performance = random.getBoolean(0.7) ? usualPerformance : random.pickItem(RATING_SCORES);
    batch.addRow('talent_ratings', {
      id: random.getUuid(),
      worker_id: worker.id,
      year,
      valid_to_year: ratedYears[index + 1] ?? 9999,
      performance,
      potential: random.getBoolean(0.3) ? performance : random.pickItem(RATING_SCORES),
      rated_by: admins[0].id,
    });
  });
}
