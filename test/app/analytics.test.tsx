import { act, screen } from '@testing-library/react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { computeBarRowLayout } from '@/components/analytics/charts/barRowLayout';
import { analyticsRoutes } from '@/domain/api/analytics';
import { listTrendMonthStarts } from '@/domain/rules/periods';
import { describeSalaryBin, formatPeriod } from '@/utils/analyticsLabels';
import { fakeApi, listRequests } from './support/network';
import { fillField, pressControl, renderApp, resizeWindow, returnToForeground } from './support/renderApp';

const HEADER = { periodEnd: '2024-12-31', projected: false, orgUnitPath: [], headcount: 1 };
const PAY = { currency: 'USD', baseSalary: 50_000, rangeMin: 52_000, rangeMid: 55_000, rangeMax: 70_000 };
const COMPENSATION_PATH = '/analytics?panel=compensation';
const SALARY_BIN = '$50,000 to $51,000: 1 worker';

/** Jest has no layout engine, and a plot draws only once it has a size. */
function layOutPlots() {
  const plots = screen.root.findAll(
    ({ type, props }) => type === 'View' && props['aria-hidden'] && props.onLayout,
  );
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 600, height: 120 } } };
  // gifted-charts does not clear its timers on unmount, so they would fire after the environment is torn down.
  jest.useFakeTimers();
  act(() => plots.forEach((plot) => plot.props.onLayout(event)));
  act(() => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
}

beforeEach(() => {
  fakeApi.setHandler(analyticsRoutes.getWorkforcePanel, () => ({
    ...HEADER,
    openPositions: 0,
    hires: 1,
    exits: 0,
    netChange: 1,
    turnover: 0,
    managerCount: 0,
    averageSpan: null,
    breakdown: null,
    units: Array.from({ length: 200 }, (_, index) => ({
      orgUnitId: `unit-${index}`,
      name: `Unit ${index}`,
      headcount: 200 - index,
      direct: false,
      hasSubUnits: false,
      archived: false,
    })),
    months: listTrendMonthStarts(HEADER.periodEnd).map((date, index) => ({
      month: date.slice(0, 7),
      hires: index === 0 ? 1 : 0,
      exits: 0,
      headcount: 1,
    })),
  }));
  fakeApi.setHandler(analyticsRoutes.getCompensationPanel, () => ({
    ...HEADER,
    currency: 'USD',
    currencies: ['USD'],
    paidCount: 1,
    noRecordCount: 0,
    medianSalary: 50_000,
    medianCompaRatio: 0.91,
    histogram: [{ from: 50_000, to: 51_000, count: 1 }],
    levels: [{ jobLevel: 3, median: 50_000, count: 1 }],
  }));
  fakeApi.setHandler(analyticsRoutes.listCompensationWorkers, () => ({
    items: [{ ...fakeApi.data.team.employee, ...PAY, compaRatio: 0.91, rowId: 1 }],
    nextCursor: null,
    total: 1,
  }));
  fakeApi.setHandler(analyticsRoutes.getTalentPanel, () => ({
    ...HEADER,
    latestRatingYear: null,
    ratedCount: 0,
    unratedCount: 1,
    cells: [],
    movements: [],
  }));
});

test("no worker's pay is requested before a tap", async () => {
  await renderApp({ as: 'manager', path: COMPENSATION_PATH });
  await screen.findByRole('button', { name: SALARY_BIN });
  expect(listRequests(analyticsRoutes.listCompensationWorkers)).toEqual([]);
});

test('a listed salary states its position in its range', async () => {
  await renderApp({ as: 'manager', path: COMPENSATION_PATH, device: 'phone' });
  await pressControl(SALARY_BIN);
  expect(await screen.findByText(/\$50,000\s+Below \$52k–70k/)).toBeVisible();
});

describe('an open pay list closes', () => {
  beforeEach(async () => {
    await renderApp({ as: 'manager', path: COMPENSATION_PATH });
    await pressControl(SALARY_BIN);
    await screen.findByText('Emil Example');
  });

  test.each([
    ['panel', 'Talent', 'Compensation'],
    ['tab', 'Settings', 'Analytics'],
  ])('when another %s opens', async (_kind, otherName, originalName) => {
    await pressControl(otherName, 'tab');
    await pressControl(originalName, 'tab');
    await screen.findByRole('button', { name: SALARY_BIN });
    expect(screen.queryByText('Emil Example')).toBeNull();
  });

  test('when the app goes to the background', async () => {
    await returnToForeground();
    expect(screen.queryByText('Emil Example')).toBeNull();
  });
});

test('reversing a pay list requests the same bin in descending order', async () => {
  await renderApp({ as: 'manager', path: `${COMPENSATION_PATH}&period=2024` });
  await pressControl(SALARY_BIN);
  await pressControl('Switch to descending order');
  await screen.findByText('Emil Example');
  const { url } = listRequests(analyticsRoutes.listCompensationWorkers).at(-1);
  expect(url).toContain(
    'period=2024&currency=USD&salaryFrom=50000&salaryTo=51000&sort=compaRatio&order=desc',
  );
});

test('a panel without records shows "Not enough data"', async () => {
  await renderApp({ as: 'manager', path: '/analytics?panel=talent' });
  expect(await screen.findByText('Not enough data')).toBeVisible();
});

test('an invalid period in the address falls back to today', async () => {
  await renderApp({ as: 'manager', path: '/analytics?panel=talent&period=2024-13' });
  expect(await screen.findByRole('button', { name: 'Period: To date' })).toBeVisible();
});

test('a filter dialog keeps its search text when the window changes layout', async () => {
  fakeApi.setHandler(analyticsRoutes.listOrgUnitOptions, () => ({ items: [], nextCursor: null }));
  await renderApp({ as: 'manager', path: '/analytics?panel=talent' });
  await pressControl('Org unit: All units');
  await fillField('Search org units', 'Plat');
  await act(async () => resizeWindow('phone'));
  expect(screen.getByDisplayValue('Plat')).toBeOnTheScreen();
});

test.each([
  ['beside', 1, false],
  ['below', 2, true],
])('in a narrow card, a bar is %s its name at a text scale of %d', (_position, textScale, expected) => {
  const data = [{ axisLabel: 'Directly in Engineering', valueLabel: '197' }];
  expect(computeBarRowLayout(data, 270, textScale).barLineHeight > 0).toBe(expected);
});

test('200 org units start with the largest ten', async () => {
  await renderApp({ as: 'admin', path: '/analytics' });
  expect(await screen.findAllByLabelText(/^Unit \d+:/)).toHaveLength(10);
});

test('a constant line and a series of zeros are plotted within bounds', async () => {
  await renderApp({ as: 'admin', path: '/analytics' });
  await screen.findByText('Hires and exits');
  layOutPlots();
  const getValues = (chart) => chart.props.data.map(({ value }) => value);
  const [, exitsChart] = screen.UNSAFE_getAllByType(BarChart);
  expect(getValues(exitsChart)).toEqual(Array(12).fill(0));
  expect(getValues(screen.UNSAFE_getByType(LineChart))).toEqual(Array(12).fill(expect.closeTo(0.575)));
});

test.each([
  [
    [0, 30_000, 40_000, 50_000, 900_000],
    ['<30k', '30–40k', '40–50k', '50k+'],
  ],
  [
    [0, 500_000, 1_000_000],
    ['0–500k', '500k–1M'],
  ],
  [
    [100_000, 100_500, 101_000],
    ['100k–100,500', '100,500–101k'],
  ],
])('the bins between %j are labelled %j', (bounds, expectedLabels) => {
  const bins = bounds.slice(1).map((to, index) => ({ from: bounds[index], to }));
  expect(bins.map((bin) => describeSalaryBin(bin, bins, 'USD').axisLabel)).toEqual(expectedLabels);
});

test.each([
  ['2024', '2024'],
  ['2024-Q3', 'Q3 2024'],
  ['2024-02', 'February 2024'],
  ['2024-02-29', '29 February 2024'],
])('the period %s is labelled "%s"', (period, expectedLabel) => {
  expect(formatPeriod(period)).toBe(expectedLabel);
});
