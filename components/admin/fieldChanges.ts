import get from 'lodash/get';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { formatLongDate } from '@/domain/rules/dates';
import { formatHours } from '@/domain/rules/timeOff';
import type { Choice, ChoiceValue } from '@/types/choice';
import { formatNumber } from '@/utils/formatNumbers';
import { SCORE_OPTIONS, SECOND_FACTOR_OPTIONS } from './options';

export interface FieldChange {
  label: string;
  /** Undefined when the record did not have the field, as before it was created. */
  before?: string;
  after?: string;
}

type ValueFormatter = (value: unknown) => string;

const formatCalendarDate: ValueFormatter = (value) => formatLongDate(String(value));
const formatAmount: ValueFormatter = (value) => formatNumber(Number(value));
const formatDuration: ValueFormatter = (value) => formatHours(Number(value));
const formatBoolean: ValueFormatter = (value) => (value ? 'Yes' : 'No');
const formatEnum: ValueFormatter = (value) => upperFirst(lowerCase(String(value)));

function createChoiceFormatter(options: readonly Choice<ChoiceValue>[]): ValueFormatter {
  return (value) => options.find((option) => option.value === value)?.label ?? formatEnum(value);
}

// In display order. A field that is not listed, such as an id, is never shown.
const FIELDS: Record<string, [label: string, formatValue?: ValueFormatter]> = {
  name: ['Name'],
  firstName: ['First name'],
  lastName: ['Last name'],
  email: ['Email'],
  title: ['Title'],
  jobTitle: ['Job title'],
  jobLevel: ['Job level'],
  orgUnitName: ['Org unit'],
  parentName: ['Parent unit'],
  headWorkerName: ['Head'],
  managerName: ['Manager'],
  date: ['Date', formatCalendarDate],
  location: ['Location'],
  hireDate: ['Hire date', formatCalendarDate],
  exitDate: ['Exit date', formatCalendarDate],
  newManagerName: ['New manager of the reports'],
  reopenPosition: ['Reopen the position', formatBoolean],
  role: ['Role', formatEnum],
  userEnabled: ['Allowed to sign in', formatBoolean],
  state: ['State', formatEnum],
  workerName: ['Filled by'],
  effectiveDate: ['Effective date', formatCalendarDate],
  baseSalary: ['Annual salary', formatAmount],
  currency: ['Currency'],
  rangeMin: ['Range minimum', formatAmount],
  rangeMid: ['Range midpoint', formatAmount],
  rangeMax: ['Range maximum', formatAmount],
  period: ['Year'],
  performance: ['Performance', createChoiceFormatter(SCORE_OPTIONS)],
  potential: ['Potential', createChoiceFormatter(SCORE_OPTIONS)],
  visibility: ['Visible to', formatEnum],
  active: ['Active', formatBoolean],
  typeName: ['Time off type'],
  fromYear: ['Copied from'],
  year: ['Year'],
  hours: ['Hours', formatDuration],
  carryOverHours: ['Carried over', formatDuration],
  maxCarryOverHours: ['Carry-over limit', formatDuration],
  createdCount: ['Grants added', formatAmount],
  updatedCount: ['Grants changed', formatAmount],
  status: ['Status', formatEnum],
  startDate: ['Start date', formatCalendarDate],
  endDate: ['End date', formatCalendarDate],
  totalHours: ['Total', formatDuration],
  workerCount: ['Workers', formatAmount],
  timeZone: ['Time zone'],
  secondFactorRequirement: ['Two-step verification', createChoiceFormatter(SECOND_FACTOR_OPTIONS)],
};

function formatField(record: object | null, name: string, formatValue: ValueFormatter): string | undefined {
  const value: unknown = get(record, name);
  if (value === undefined) return undefined;
  return value === null || value === '' ? 'None' : formatValue(value);
}

/** The differences between two states of a record, in the words of the forms. */
export function listFieldChanges(before: object | null, after: object | null): FieldChange[] {
  return Object.entries(FIELDS)
    .map(([name, [label, formatValue = String]]) => ({
      label,
      before: formatField(before, name, formatValue),
      after: formatField(after, name, formatValue),
    }))
    .filter((change) => change.before !== change.after);
}

export function formatFieldChange({ label, before, after }: FieldChange): string {
  return before && after ? `${label}: from ${before} to ${after}` : `${label}: ${after ?? before}`;
}

export function formatConcurrentChanges(changes: FieldChange[]): string | null {
  if (changes.length === 0) return null;
  return [
    'Someone else changed this while you were editing:',
    ...changes.map((change) => `• ${formatFieldChange(change)}`),
    'What you entered is kept, and not saved yet.',
  ].join('\n');
}
