import deburr from 'lodash/deburr';
import { formatFullName, type PersonName } from '@/domain/rules/names';
import type { Role } from '@/domain/rules/permissions';
import { YEAR_DAYS, type Calendar } from './calendar';
import { generateName } from './names';
import { OFFICE_NAMES, type OfficeName } from './offices';
import { SeededRandom } from './random';
import type { PlannedRequest } from './timeOffPlan';

const FOUNDING_DAY = -9 * YEAR_DAYS;
const LATEST_MANAGER_HIRE_DAY = -3 * YEAR_DAYS;
const TITLE_PREFIXES: Record<number, string> = { 2: 'Junior ', 4: 'Senior ', 5: 'Lead ' };

export interface PlannedUnit {
  id: string;
  name: string;
  parent: PlannedUnit | null;
  /** The job title of the unit's contributors, without seniority. */
  profession: string;
  head?: PlannedWorker;
}

export interface PlannedJob {
  unit: PlannedUnit;
  manager: PlannedWorker | null;
  jobTitle: string;
  jobLevel: number;
}

/** All days count from today (see `Calendar`). */
export interface PlannedWorker extends PlannedJob, PersonName {
  id: string;
  email: string;
  location: OfficeName;
  role: Role;
  hireDay: number;
  exitDay?: number;
  /** The job that the worker held from `hireDay` until `endDay`. */
  previousJob?: PlannedJob & { endDay: number };
  /** The first employment of a rehire. */
  previousEmployment?: { hireDay: number; exitDay: number };
  /** Added to the random requests. */
  fixedRequests?: PlannedRequest[];
  /** Replaces the random count. */
  feedbackCount?: number;
}

export interface CompanyOptions {
  code: string;
  name: string;
  seed: number;
  calendar: Calendar;
  /** Each worker makes one time off request in this many weeks. */
  weeksPerRequest: number;
}

export function buildContributorTitle({ profession }: PlannedUnit, jobLevel: number): string {
  return (TITLE_PREFIXES[jobLevel] ?? '') + profession;
}

/** A company's units and workers, each listed after its parent or manager. */
export class CompanyPlan {
  readonly units: PlannedUnit[] = [];
  readonly workers: PlannedWorker[] = [];
  readonly random: SeededRandom;
  readonly calendar: Calendar;
  private readonly usedNames = new Set<string>();
  private readonly emailCounts = new Map<string, number>();
  private readonly contributors: PlannedWorker[] = [];

  constructor(readonly options: CompanyOptions) {
    this.random = new SeededRandom(options.seed);
    this.calendar = options.calendar;
  }

  addUnit(fields: Omit<PlannedUnit, 'id'>): PlannedUnit {
    const unit = { id: this.random.getUuid(), ...fields };
    this.units.push(unit);
    return unit;
  }

  /** Adds a long-serving worker with no job changes. The first worker of a unit becomes its head. */
  addWorker(fields: PlannedJob & Partial<PlannedWorker>): PlannedWorker {
    const { random } = this;
    const { manager, unit } = fields;
    const { firstName, lastName } = { ...this.pickName(), ...fields };
    const earliestHireDay = manager?.hireDay ?? FOUNDING_DAY;
    const latestHireDay = Math.ceil((earliestHireDay + LATEST_MANAGER_HIRE_DAY) / 2);
    const worker: PlannedWorker = {
      id: random.getUuid(),
      firstName,
      lastName,
      email: this.reserveEmail({ firstName, lastName }),
      location: manager && random.getBoolean(0.6) ? manager.location : random.pickItem(OFFICE_NAMES),
      role: 'employee',
      hireDay: random.getInteger(earliestHireDay, latestHireDay),
      ...fields,
    };
    if (manager?.role === 'employee') manager.role = 'manager';
    unit.head ??= worker;
    this.workers.push(worker);
    return worker;
  }

  /** Adds a worker who must get no reports, and who may have been promoted or transferred. */
  addContributor(unit: PlannedUnit, manager: PlannedWorker | null, { hasLeft = false } = {}): PlannedWorker {
    const { random } = this;
    const exitDay = hasLeft ? -random.getInteger(1, 2 * YEAR_DAYS) : undefined;
    const latestHireDay = exitDay === undefined ? 0 : exitDay - 120;
    const maximumTenure = latestHireDay - (manager?.hireDay ?? FOUNDING_DAY);
    const hireDay = latestHireDay - random.getInteger(0, maximumTenure);
    const jobLevel = random.pickItem([2, 2, 3, 3, 3, 3, 4, 4, 4, 5]);
    const jobTitle = buildContributorTitle(unit, jobLevel);
    const worker = this.addWorker({ unit, manager, jobTitle, jobLevel, hireDay, exitDay });
    worker.previousJob = this.planPreviousJob(worker);
    this.contributors.push(worker);
    return worker;
  }

  private planPreviousJob(worker: PlannedWorker): PlannedWorker['previousJob'] {
    const { random } = this;
    const endDay = (worker.exitDay ?? 0) - random.getInteger(10, 900);
    if (endDay < worker.hireDay + 180 || this.contributors.length === 0 || random.getBoolean(0.5))
      return undefined;

    const isPromotion = worker.jobLevel > 2 && random.getBoolean(0.7);
    const { unit, manager } = isPromotion ? worker : random.pickItem(this.contributors.slice(-60));
    const isTransfer = unit !== worker.unit || manager !== worker.manager;
    if ((!isPromotion && !isTransfer) || (manager && manager.hireDay > worker.hireDay)) return undefined;
    const jobLevel = isPromotion ? worker.jobLevel - 1 : worker.jobLevel;
    return { unit, manager, jobLevel, jobTitle: buildContributorTitle(unit, jobLevel), endDay };
  }

  /** Prefers an unused name. Names repeat in a large company, as in a real one. */
  private pickName(attemptCount = 4): PersonName {
    const name = generateName(this.random);
    if (attemptCount > 1 && this.usedNames.has(formatFullName(name))) return this.pickName(attemptCount - 1);
    this.usedNames.add(formatFullName(name));
    return name;
  }

  private reserveEmail({ firstName, lastName }: PersonName): string {
    const localPart = deburr(`${firstName}.${lastName}`)
      .toLowerCase()
      .replace(/[^a-z.-]/g, '');
    const count = (this.emailCounts.get(localPart) ?? 0) + 1;
    this.emailCounts.set(localPart, count);
    return `${localPart}${count > 1 ? count : ''}@${this.options.code}.example`;
  }
}
