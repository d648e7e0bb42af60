import isEqual from 'lodash/isEqual';
import {
  compensationFields,
  type CompensationFields,
  type CompensationRecord,
} from '@/domain/api/compensation';
import { formatLongDate } from '@/domain/rules/dates';
import { canReadPayAndRatings } from '@/domain/rules/permissions';
import { alertOtherAdmins } from '@/server/features/inbox/adminAlerts';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { writeAuditEntry, type AuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { parseFields } from '@/server/platform/input';
import { lockOrganization } from '@/server/platform/locks';
import {
  deleteCompensationRow,
  hasRecordOnDate,
  insertCompensationRow,
  loadCompensationRecord,
  recomputeCompensationDates,
  updateCompensationRow,
} from './queries';

// Includes withdrawn currencies, which old records need. Hermes lacks this API, so only the server checks.
const currencyNames = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });
const PLACEHOLDER_CURRENCIES = ['XXX', 'XTS'];

function assertIsoCurrency(currency: string): void {
  if (!currencyNames.of(currency) || PLACEHOLDER_CURRENCIES.includes(currency)) {
    const message = `${currency} is not a currency code. Use one such as EUR, USD or JPY.`;
    throw new RuleError('unknown_currency', message, 'currency');
  }
}

async function assertDateUnused(context: ViewerContext, workerId: string, date: string): Promise<void> {
  if (await hasRecordOnDate(context, workerId, date)) {
    const message = `This worker already has a pay record effective ${formatLongDate(date)}. Edit that one, or choose another date.`;
    throw new RuleError('duplicate_effective_date', message, 'effectiveDate');
  }
}

async function applySideEffects(
  context: ViewerContext,
  workerId: string,
  change: Omit<AuditEntry, 'entityType' | 'workerId'>,
): Promise<void> {
  recomputeCompensationDates(context, workerId);
  writeAuditEntry(context, { ...change, entityType: 'compensation', workerId });
  await alertOtherAdmins(context, workerId, 'pay');
}

export async function createCompensationRecord(
  context: ViewerContext,
  workerId: string,
  input: CompensationFields & { id?: string | null },
): Promise<CompensationRecord> {
  const { id: clientId, ...fields } = input;
  assertIsoCurrency(fields.currency);
  lockOrganization(context);
  await authorizeForWorker(context, workerId, canReadPayAndRatings);
  const { id, isRepeat } = await reserveRecordId(context, 'compensation', {
    id: clientId,
    workerId,
    ...fields,
  });
  if (!isRepeat) {
    await assertDateUnused(context, workerId, fields.effectiveDate);
    insertCompensationRow(context, id, workerId, fields);
    await applySideEffects(context, workerId, { entityId: id, action: 'created', after: fields });
  }
  return loadCompensationRecord(context, id);
}

export async function updateCompensationRecord(
  context: ViewerContext,
  id: string,
  { version, ...changes }: Partial<CompensationFields> & { version?: number | null },
): Promise<CompensationRecord> {
  lockOrganization(context);
  const record = await loadCompensationRecord(context, id);
  assertCurrentVersion(record, version);
  const before = compensationFields.parse(record);
  const after = parseFields(compensationFields, { ...before, ...changes });
  if (isEqual(before, after)) return record;

  assertIsoCurrency(after.currency);
  if (after.effectiveDate !== before.effectiveDate) {
    await assertDateUnused(context, record.workerId, after.effectiveDate);
  }
  updateCompensationRow(context, id, after);
  await applySideEffects(context, record.workerId, { entityId: id, action: 'updated', before, after });
  return loadCompensationRecord(context, id);
}

export async function deleteCompensationRecord(context: ViewerContext, id: string): Promise<void> {
  lockOrganization(context);
  const record = await loadCompensationRecord(context, id);
  deleteCompensationRow(context, id);
  const before = compensationFields.parse(record);
  await applySideEffects(context, record.workerId, { entityId: id, action: 'deleted', before });
}
