import times from 'lodash/times';
import { createCalendar } from '@/dev/company/calendar';
import { CompanyPlan, type PlannedWorker } from '@/dev/company/plan';
import type { PlannedRequest } from '@/dev/company/timeOffPlan';
import { formatFullName } from '@/domain/rules/names';
import { LARKFIELD_CHART, type ChartEntry } from './larkfieldChart';

const LEAVER_COUNT = 46;

/** Returns the contributors that it added. */
function addChartEntry(plan: CompanyPlan, entry: ChartEntry, manager: PlannedWorker | null): PlannedWorker[] {
  const {
    name: [firstName, lastName],
    mailbox,
    jobTitle,
    jobLevel,
    location,
  } = entry;
  // The executives' units are top-level, so that the first headcount chart has one bar for each.
  const parent = manager?.manager ? manager.unit : null;
  const unit = entry.unit
    ? plan.addUnit({ name: entry.unit[0], profession: entry.unit[1], parent })
    : manager?.unit;
  if (!unit) throw new Error('The root chart entry must have a unit');
  const head = plan.addWorker({
    firstName,
    lastName,
    unit,
    manager,
    jobTitle,
    jobLevel,
    role: entry.isAdmin ? 'admin' : 'employee',
    ...(location && { location }),
    ...(mailbox && { email: `${mailbox}@${plan.options.code}.example` }),
  });
  return [
    ...times(entry.contributorCount ?? 0, () => plan.addContributor(unit, head)),
    ...(entry.teamSizes ?? []).flatMap((teamSize) => {
      const teamManager = plan.addWorker({
        unit,
        manager: head,
        jobTitle: `${unit.name} Manager`,
        jobLevel: 6,
      });
      return times(teamSize, () => plan.addContributor(unit, teamManager));
    }),
    ...(entry.reports ?? []).flatMap((report) => addChartEntry(plan, report, head)),
  ];
}

export function findWorker(plan: CompanyPlan, fullName: string): PlannedWorker {
  const worker = plan.workers.find((candidate) => formatFullName(candidate) === fullName);
  if (!worker) throw new Error(`plan.workers has no worker with fullName "${fullName}"`);
  return worker;
}

function addRehireAndFutureHire(plan: CompanyPlan): void {
  const headOfWeb = findWorker(plan, 'Marcus Bell');
  plan.addWorker({
    firstName: 'Nora',
    lastName: 'Quinn',
    unit: headOfWeb.unit,
    manager: headOfWeb,
    jobTitle: 'Lead Web Engineer',
    jobLevel: 5,
    previousEmployment: { hireDay: -1000, exitDay: -480 },
    hireDay: -130,
  });
  const headOfDesign = findWorker(plan, 'Ingrid Berg');
  plan.addWorker({
    firstName: 'Felipe',
    lastName: 'Arantes',
    unit: headOfDesign.unit,
    manager: headOfDesign,
    jobTitle: 'Content Designer',
    jobLevel: 4,
    hireDay: plan.calendar.weekStartDay + 21,
  });
}

/** Gives the demo logins approvals of several ages, absences this week and every kind of inbox item. */
function addFixedRequests(plan: CompanyPlan): void {
  function planVacation(
    startOffset: number,
    dayCount: number,
    fields: Partial<PlannedRequest> = {},
  ): PlannedRequest {
    // `startOffset` counts from this week's Monday.
    const startDay = plan.calendar.weekStartDay + startOffset;
    const endDay = startDay + dayCount - 1;
    return { typeName: 'Vacation', startDay, endDay, createdDay: -25, status: 'approved', ...fields };
  }

  const requestsByName: Record<string, PlannedRequest[]> = {
    'Amara Okafor': [planVacation(35, 5, { createdDay: -3, comment: 'Visiting family in Enugu' })],
    'Noor Siddiqui': [planVacation(24, 2, { createdDay: -2, comment: 'Long weekend in Porto' })],
    'Theo Marchetti': [planVacation(28, 3, { status: 'pending', createdDay: -0.8 })],
    'Priya Raman': [
      planVacation(14, 5, { status: 'pending', createdDay: -0.1, comment: "My sister's wedding" }),
    ],
    'Tomás Ferreira': [planVacation(17, 2, { status: 'pending', createdDay: -1.2 })],
    'Kwame Mensah': [
      planVacation(21, 3, { status: 'pending', createdDay: -8, comment: 'After the release' }),
    ],
    'Jonas Weber': [planVacation(0, 5), planVacation(16, 3)],
    'Leila Haddad': [planVacation(3, 2)],
    'Marcus Bell': [planVacation(0, 2), planVacation(9, 3)],
    'Ingrid Berg': [planVacation(2, 1), planVacation(14, 2)],
    'Sofia Rossi': [planVacation(28, 2, { status: 'cancelled', createdDay: -5 })],
    'Hana Sato': [
      planVacation(7, 2),
      planVacation(11, 1, {
        typeName: 'Volunteering',
        createdDay: -4,
        comment: 'Coding club at the library',
      }),
      planVacation(21, 5, { status: 'denied', createdDay: -6 }),
      planVacation(42, 5, { status: 'pending', createdDay: -2.3, comment: 'New dates, after the release' }),
    ],
  };
  for (const [fullName, requests] of Object.entries(requestsByName)) {
    findWorker(plan, fullName).fixedRequests = requests;
  }
}

export function planLarkfield(now: Date): CompanyPlan {
  const calendar = createCalendar(now, 'Europe/Lisbon');
  const plan = new CompanyPlan({
    code: 'larkfield',
    name: 'Larkfield Systems',
    seed: 1,
    calendar,
    weeksPerRequest: 7,
  });
  const contributors = addChartEntry(plan, LARKFIELD_CHART, null);
  times(LEAVER_COUNT, () => {
    const { unit, manager } = plan.random.pickItem(contributors);
    plan.addContributor(unit, manager, { hasLeft: true });
  });
  addRehireAndFutureHire(plan);
  addFixedRequests(plan);
  for (const fullName of ['Amara Okafor', 'Hana Sato', 'Priya Raman'])
    findWorker(plan, fullName).feedbackCount = 3;
  return plan;
}
