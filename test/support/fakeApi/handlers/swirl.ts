import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { swirlRoutes } from '@/domain/api/swirl';
import { workerRoutes, type Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { countRingPages, RING_PAGE_SIZE } from '@/domain/rules/swirl';
import { RuleError } from '@/server/platform/errors';
import type { FakeData } from '../data';
import { defineHandler } from '../handler';

function listChartWorkers(data: FakeData): Worker[] {
  return sortBy(data.workers, formatFullName).filter(
    ({ orgUnitId, status }) => orgUnitId && status === 'active',
  );
}

function listManagers(workers: Worker[], worker?: Worker): Worker[] {
  const manager = workers.find(({ id }) => id === worker?.managerId);
  return manager ? [...listManagers(workers, manager), manager] : [];
}

function loadRing(workers: Worker[], centerId: string | null) {
  const items = workers
    .filter(({ managerId }) => managerId === centerId)
    .map((worker) => {
      const { total, teamSize } = loadRing(workers, worker.id);
      return { ...worker, employment: 'employed', reportCount: total, teamSize };
    });
  return { items, total: items.length, teamSize: items.length + sumBy(items, 'teamSize') };
}

export const swirlHandlers = [
  // The fake has no job history, so a past view only leaves out later hires.
  defineHandler(swirlRoutes.getSwirlView, ({ data }, { query }) => {
    const workers = listChartWorkers(data).filter(({ hireDate }) => !query.date || hireDate <= query.date);
    const center = workers.find(({ id }) => id === query.centerId);
    if (query.centerId && !center)
      throw new RuleError('not_in_org_chart', 'This worker is not in the org chart.', 'centerId');
    const ring = loadRing(workers, query.centerId ?? null);
    const pages = chunk<Worker>(ring.items, RING_PAGE_SIZE);
    const reportPage = pages.findIndex((items) => items.some(({ id }) => id === query.reportId)) + 1;
    const page = reportPage || Math.min(query.page, countRingPages(ring.total));
    return {
      ...ring,
      page,
      items: pages[page - 1] ?? [],
      center: center ? { ...center, employment: 'employed' } : null,
      managers: listManagers(workers, center),
    };
  }),
  defineHandler(workerRoutes.searchWorkers, ({ data }, { query }) => ({
    items: listChartWorkers(data).filter((worker) =>
      ` ${formatFullName(worker)}`.toLowerCase().includes(` ${query.q.toLowerCase()}`),
    ),
    nextCursor: null,
  })),
];
