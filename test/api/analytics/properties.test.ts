import fc from 'fast-check';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { companyArbitrary, createRandomCompany } from '@/test/support/randomCompany';

const COMPANY_COUNT = 3;

const server = setUpServer();

/** Every count of the three panels, as [count, panel, query string of its list]. */
async function listFigures(viewer, period: string, orgUnitId?: string) {
  const filters = `period=${period}${orgUnitId ? `&orgUnit=${orgUnitId}` : ''}`;
  const [workforce, pay, talent] = await Promise.all(
    ['workforce', 'compensation', 'talent'].map((panel) => viewer.get(`/analytics/${panel}?${filters}`)),
  );
  const buildFigure = (count: number, panel: string, listFilter = '') => [
    count,
    panel,
    `${filters}&${listFilter}`,
  ];
  return [
    buildFigure(workforce.headcount, 'workforce'),
    buildFigure(workforce.hires, 'workforce', 'hiredIn=all'),
    buildFigure(workforce.exits, 'workforce', 'exitedIn=all'),
    buildFigure(workforce.managerCount, 'workforce', 'managers=true'),
    ...[...workforce.units, ...(workforce.breakdown?.units ?? [])].map((unit) => [
      unit.headcount,
      'workforce',
      `period=${period}&orgUnit=${unit.orgUnitId}&direct=${unit.direct}`,
    ]),
    ...workforce.months.flatMap(({ month, hires, exits, headcount }) => [
      buildFigure(hires, 'workforce', `hiredIn=${month}`),
      buildFigure(exits, 'workforce', `exitedIn=${month}`),
      buildFigure(headcount, 'workforce', `employedIn=${month}`),
    ]),
    buildFigure(pay.paidCount, 'compensation'),
    buildFigure(pay.noRecordCount, 'compensation', 'noRecord=true'),
    ...pay.histogram.map(({ from, to, count }) =>
      buildFigure(count, 'compensation', `salaryFrom=${from}&salaryTo=${to}`),
    ),
    ...pay.levels.map(({ jobLevel, count }) => buildFigure(count, 'compensation', `jobLevel=${jobLevel}`)),
    buildFigure(talent.headcount, 'talent'),
    buildFigure(talent.ratedCount, 'talent', 'unrated=false'),
    buildFigure(talent.unratedCount, 'talent', 'unrated=true'),
    ...talent.cells.map((cell) =>
      buildFigure(cell.count, 'talent', `performance=${cell.performance}&potential=${cell.potential}`),
    ),
    ...talent.movements.map(({ movement, count }) => buildFigure(count, 'talent', `movement=${movement}`)),
  ];
}

function getPayBand({ compaRatio }) {
  if (compaRatio === null) return 'noRecord';
  if (compaRatio < 0.9) return 'lowRatio';
  return compaRatio > 1.1 ? 'highRatio' : 'middleRatio';
}

const LENS_CASES = [
  {
    lens: 'pay',
    listPaths: ['currency=USD', 'currency=EUR', 'noRecord=true'].map(
      (query) => `/analytics/compensation/workers?${query}`,
    ),
    getBand: getPayBand,
  },
  {
    lens: 'talent',
    listPaths: ['/analytics/talent/workers'],
    getBand: ({ performance }) =>
      ['unrated', 'lowPerformance', 'middlePerformance', 'highPerformance'][performance ?? 0],
  },
];

const toCountsByBand = (bands) =>
  Object.fromEntries(bands.filter(({ count }) => count > 0).map(({ band, count }) => [band, count]));

describe.each(fc.sample(companyArbitrary, COMPANY_COUNT))('random company %#', (company) => {
  let viewers, unitIds, listTeam;
  const figures = [];
  const listBranchIds = (workerId: string) => [workerId, ...map(listTeam(workerId), 'id')];

  beforeAll(async () => {
    ({ viewers, unitIds, listTeam } = await createRandomCompany(server, company));
    for (const { viewer, scope } of viewers) {
      for (const orgUnitId of [undefined, unitIds[0]]) {
        const counts = await listFigures(viewer, company.period, orgUnitId);
        await Promise.all(
          counts.map(async ([count, panel, query]) => {
            const path = `/analytics/${panel}/workers?${query}`;
            figures.push({ count, path, scope, list: await viewer.get(path) });
          }),
        );
      }
    }
  });

  test('each count equals the length and the total of its list', () => {
    for (const { count, path, list } of figures)
      expect([list.items.length, list.total], path).toEqual([count, count]);
  });

  test("no list holds anyone outside the viewer's scope", () => {
    for (const { path, scope, list } of figures)
      expect(difference(map(list.items, 'id'), map(scope, 'id')), path).toEqual([]);
  });

  test("each month's headcount is the last month's plus its hires minus its exits", async () => {
    for (const { viewer } of viewers) {
      const { months } = await viewer.get(`/analytics/workforce?period=${company.period}`);
      const expected = months
        .slice(1)
        .map(({ hires, exits }, index) => months[index].headcount + hires - exits);
      expect(map(months.slice(1), 'headcount')).toEqual(expected);
    }
  });

  test.each(LENS_CASES)(
    'the $lens halos and legend add up to the analytics lists',
    async ({ lens, listPaths, getBand }) => {
      const [{ viewer: admin }, { viewer: manager }] = viewers;
      for (const [viewer, query] of [
        [admin, ''],
        [manager, `centerId=${manager.id}`],
      ]) {
        const workers = (await Promise.all(listPaths.map((path) => viewer.listAll(path)))).flat();
        const { legend, nodes } = await viewer.get(`/lenses/${lens}?${query}`);
        expect(toCountsByBand(legend)).toEqual(countBy(workers, getBand));
        expect(
          sumBy(
            nodes.flatMap(({ bands }) => bands),
            'count',
          ),
        ).toBe(workers.length);
        for (const { workerId, bands } of nodes) {
          const branch = workers.filter(({ id }) => listBranchIds(workerId).includes(id));
          expect(toCountsByBand(bands)).toEqual(countBy(branch, getBand));
        }
      }
    },
  );

  test.each([
    ['workforce', 'hiredIn=all'],
    ['workforce', 'exitedIn=all'],
    ['compensation', 'salaryFrom=45000'],
    ['talent', 'unrated=false'],
  ])(
    'the highlighted branches of the %s list with %s lead to each of its active workers',
    async (panel, listFilter) => {
      for (const { viewer } of viewers) {
        const query = `period=${company.period}&${listFilter}`;
        const listedWorkers = uniqBy(await viewer.listAll(`/analytics/${panel}/workers?${query}`), 'id');
        const activeIds = map(
          listedWorkers.filter(({ status }) => status === 'active'),
          'id',
        );
        async function collectMatches(centerQuery: string) {
          const { nodes, total, leaverCount } = await viewer.get(
            `/analytics/${panel}/branches?${query}&${centerQuery}`,
          );
          expect([total, leaverCount]).toEqual([
            listedWorkers.length,
            listedWorkers.length - activeIds.length,
          ]);
          const matchIds = [];
          for (const { workerId, count, isMatch } of nodes) {
            expect(count).toBe(intersection(activeIds, listBranchIds(workerId)).length);
            matchIds.push(...(isMatch ? [workerId] : []), ...(await collectMatches(`centerId=${workerId}`)));
          }
          return matchIds;
        }
        expect((await collectMatches('')).sort()).toEqual(activeIds.toSorted());
      }
    },
  );
});
