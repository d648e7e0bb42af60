import { timeOffTypeRoutes } from '@/domain/api/timeOffTypes';
import { assertCurrentVersion, NotFoundError, RuleError } from '@/server/platform/errors';
import { defineHandler } from '../handler';

function getRecord<Item extends { id: string }>(records: Item[], recordId: string): Item {
  const record = records.find(({ id }) => id === recordId);
  if (!record) throw new NotFoundError();
  return record;
}

export const adminHandlers = [
  defineHandler(timeOffTypeRoutes.getTimeOffType, ({ data }, { params }) =>
    getRecord(data.timeOffTypes, params.id),
  ),

  defineHandler(timeOffTypeRoutes.updateTimeOffType, ({ data }, { params, body }) => {
    const type = getRecord(data.timeOffTypes, params.id);
    assertCurrentVersion(type, body.version);
    return Object.assign(type, body, { version: type.version + 1 });
  }),

  defineHandler(timeOffTypeRoutes.deleteTimeOffType, ({ data }, { params }) => {
    const type = getRecord(data.timeOffTypes, params.id);
    if (data.grants.some(({ typeId }) => typeId === type.id)) {
      throw new RuleError('type_in_use', `${type.name} has grants, so it cannot be deleted.`);
    }
    data.timeOffTypes = data.timeOffTypes.filter(({ id }) => id !== type.id);
  }),
];
