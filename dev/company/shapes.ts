import { CompanyPlan, type CompanyOptions, type PlannedUnit, type PlannedWorker } from './plan';

export const COMPANY_SHAPES = ['balanced', 'wide', 'deep', 'flat'] as const;
export type CompanyShape = (typeof COMPANY_SHAPES)[number];

const SPAN_OF_CONTROL = 8;
const WIDE_REPORT_COUNT = 5000;
const DEEP_LEVEL_COUNT = 60;
const DEEP_BRANCHING_LEVEL_COUNT = 50;
const MINIMUM_UNIT_SIZE = 50;
const LEAVER_SHARE = 0.08;

const DEPARTMENTS = [
  { name: 'Engineering', profession: 'Software Engineer' },
  { name: 'Sales', profession: 'Account Executive' },
  { name: 'Support', profession: 'Support Specialist' },
  { name: 'Operations', profession: 'Operations Analyst' },
  { name: 'Finance', profession: 'Accountant' },
  { name: 'Marketing', profession: 'Marketing Specialist' },
];

/** The result is always less than `index`, and -1 for the root. */
function getParentIndex(shape: CompanyShape, index: number): number {
  if (index === 0) return -1;
  if (shape === 'wide') return Math.max(0, Math.ceil((index - WIDE_REPORT_COUNT) / SPAN_OF_CONTROL));
  if (shape !== 'deep') return Math.floor((index - 1) / SPAN_OF_CONTROL);

  // One chain of managers, with balanced subtrees under its upper levels.
  if (index < DEEP_LEVEL_COUNT) return index - 1;
  const teamIndex = Math.floor((index - DEEP_LEVEL_COUNT) / SPAN_OF_CONTROL);
  const skippedCount =
    teamIndex < DEEP_BRANCHING_LEVEL_COUNT ? 0 : DEEP_LEVEL_COUNT - DEEP_BRANCHING_LEVEL_COUNT;
  return teamIndex + skippedCount;
}

function countDescendants(shape: CompanyShape, size: number): number[] {
  const counts = new Array<number>(size).fill(0);
  for (let index = size - 1; index > 0; index--) counts[getParentIndex(shape, index)]! += counts[index]! + 1;
  return counts;
}

function addNumberedUnit(plan: CompanyPlan, parent: PlannedUnit | null): PlannedUnit {
  const { name, profession } = plan.random.pickItem(DEPARTMENTS);
  return plan.addUnit({
    name: parent ? `${name} ${plan.units.length}` : plan.options.name,
    parent,
    profession,
  });
}

/**
 * Plans `size` active workers, followed by leavers. The first worker is the only admin and, unless the
 * shape is flat, everyone's indirect manager. The second has the manager role.
 *
 * - balanced: 8 reports per manager
 * - wide: the first worker has 5,000 direct reports
 * - deep: 60 levels
 * - flat: the units of the balanced shape, and no managers
 */
export function planCompany(options: CompanyOptions & { size: number; shape: CompanyShape }): CompanyPlan {
  const { size, shape } = options;
  const plan = new CompanyPlan(options);
  const contributors: PlannedWorker[] = [];
  countDescendants(shape, size).forEach((descendantCount, index) => {
    const parent = plan.workers[getParentIndex(shape, index)] ?? null;
    const manager = shape === 'flat' ? null : parent;
    const unit =
      parent && descendantCount < MINIMUM_UNIT_SIZE
        ? parent.unit
        : addNumberedUnit(plan, parent?.unit ?? null);
    if (descendantCount === 0 && index > 1) {
      contributors.push(plan.addContributor(unit, manager));
      return;
    }
    plan.addWorker({
      unit,
      manager,
      jobTitle: unit.head ? 'Team Manager' : `Head of ${unit.name}`,
      jobLevel: Math.min(10, 6 + Math.floor(Math.log10(descendantCount + 1))),
      role: index === 0 ? 'admin' : 'manager',
    });
  });
  for (let count = 0; count < contributors.length * LEAVER_SHARE; count++) {
    const { unit, manager } = plan.random.pickItem(contributors);
    plan.addContributor(unit, manager, { hasLeft: true });
  }
  return plan;
}
