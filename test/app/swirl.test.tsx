import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import range from 'lodash/range';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { lensRoutes } from '@/domain/api/lenses';
import { swirlRoutes } from '@/domain/api/swirl';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { setSwirlHighlight } from '@/store/swirlHighlight';
import { buildWorker } from '@/test/support/fakeApi/data';
import { fakeApi, listRequests, setConnected } from './support/network';
import { fillField, pressControl, renderApp, returnToForeground } from './support/renderApp';
import { dumpAsyncStorage } from './support/session';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

async function layOutCanvas(layout = { width: 782, height: 644 }) {
  const canvas = await screen.findByLabelText('Org chart');
  fireEvent(canvas, 'layout', { nativeEvent: { layout } });
}

async function renderSwirl(options = {}) {
  await renderApp({ as: 'manager', path: '/swirl', ...options });
  await layOutCanvas();
}

function findCenter(firstName: string) {
  return screen.findByLabelText(`Profile of ${firstName} Example`);
}

function addReport(firstName: string, fields = {}) {
  const { tenant, team, workers } = fakeApi.data;
  const { id: managerId, orgUnitId, orgUnitName } = team.manager;
  workers.push(buildWorker(tenant, firstName, { managerId, orgUnitId, orgUnitName, ...fields }));
  return workers.at(-1);
}

function stubPayLens() {
  const bands = [{ band: 'lowRatio', count: 1 }];
  fakeApi.setHandler(lensRoutes.getLens, () => ({
    legend: bands,
    medianCompaRatio: 0.8,
    nodes: [{ workerId: fakeApi.data.team.employee.id, bands, reportBands: [] }],
  }));
}

describe('moving through the org chart', () => {
  test('pressing the manager moves up one level', async () => {
    await renderSwirl();
    await pressControl('Up to Dora Example');
    expect(await screen.findByLabelText('Mona Example, Analyst, 1 in the team')).toBeOnTheScreen();
  });

  test('a double tap on the manager does not open the profile of the arriving center', async () => {
    await renderSwirl();
    const tapEvent = { nativeEvent: { pageX: 480, pageY: 310 }, timeStamp: 0 };
    await act(async () => fireEvent.press(screen.getByLabelText('Up to Dora Example'), tapEvent));
    const center = await findCenter('Dora');
    await act(async () => fireEvent.press(center, tapEvent));
    expect(screen.getByLabelText('Org chart')).toBeOnTheScreen();
  });

  test('a worker without reports shows "No direct reports"', async () => {
    await renderSwirl();
    await pressControl('Emil Example, Analyst');
    expect(await screen.findByText('No direct reports')).toBeOnTheScreen();
  });

  test('"Back to me" returns from the center in the address', async () => {
    await renderSwirl({ path: `/swirl?center=${fakeApi.data.team.director.id}` });
    await findCenter('Dora');
    await pressControl('Back to me');
    expect(await findCenter('Mona')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test("Android's back button returns to the previous center", async () => {
      await renderSwirl();
      await pressControl('Emil Example, Analyst');
      await findCenter('Emil');
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(await findCenter('Mona')).toBeOnTheScreen();
    });
  }

  test('a search result becomes the center', async () => {
    await renderSwirl();
    await fillField('Search by name', 'dor');
    await pressControl(/Dora Example/, 'option');
    expect(await findCenter('Dora')).toBeOnTheScreen();
  });

  test('going up into a wide ring opens the page of the previous center', async () => {
    const lastReport = range(10, 40)
      .map((number) => addReport(`Worker${number}`))
      .at(-1);
    await renderSwirl({ path: `/swirl?center=${lastReport.id}` });
    await pressControl('Up to Mona Example');
    expect(await screen.findByText('25–31 of 31')).toBeOnTheScreen();
  });

  test('the address of a leaver falls back to the top ring', async () => {
    const leaver = addReport('Lea', { status: 'inactive' });
    await renderSwirl({ path: `/swirl?center=${leaver.id}` });
    expect(await screen.findByLabelText('Dora Example, Analyst, 2 in the team')).toBeOnTheScreen();
  });

  test('an empty tenant shows "No workers yet"', async () => {
    fakeApi.data.workers.splice(1);
    await renderApp({ as: 'admin', path: '/swirl' });
    expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
  });

  test("a phone reaches the center's facts through Details", async () => {
    await renderSwirl({ device: 'phone' });
    await pressControl('Details');
    expect(await screen.findByText('6 January 2020')).toBeOnTheScreen();
  });
});

test('a full ring labels workers who share a first name by last name', async () => {
  for (const number of range(10, 33)) addReport('Katrin', { lastName: `Name${number}` });
  await renderSwirl();
  expect(await screen.findByText('Name10')).toBeOnTheScreen();
});

test('a last name that also repeats does not replace the first name', async () => {
  for (const number of range(10, 31)) addReport('Katrin', { lastName: `Name${number}` });
  addReport('Katrin', { lastName: 'Example' });
  await renderSwirl();
  expect(await screen.findByText('Katrin')).toBeOnTheScreen();
});

test("the dial's labels follow the system's text size", async () => {
  await renderSwirl();
  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.25 } }));
  expect(await screen.findByText('Emil Example')).toHaveStyle({ fontSize: 15 });
});

test("a phone's full ring has names inside its discs", async () => {
  for (const number of range(10, 33)) addReport(`Worker${number}`);
  await renderApp({ as: 'manager', path: '/swirl', device: 'phone' });
  await layOutCanvas({ width: 390, height: 500 });
  expect(await screen.findByText('Worker10')).toBeOnTheScreen();
});

test("the pane's Add Note button opens the note editor for the center", async () => {
  await renderSwirl({ path: `/swirl?center=${fakeApi.data.team.employee.id}` });
  await pressControl('Add Note');
  expect(await screen.findByRole('button', { name: /^Save/ })).toBeOnTheScreen();
});

test('turning the dial past a detent plays a haptic tick', async () => {
  await renderSwirl();
  const [top, right] = [
    { x: 391, y: 100 },
    { x: 610, y: 322 },
  ];
  fireGestureHandler(getByGestureTestId('dial'), [top, top, right, right]);
  await waitFor(() => expect(selectionAsync).toHaveBeenCalled());
});

describe('offline', () => {
  test('a visited ring opens after a restart', async () => {
    await renderSwirl();
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain('Emil'));
    screen.unmount();
    await setConnected(false);
    await renderSwirl({ as: undefined });
    expect(await screen.findByLabelText('Emil Example, Analyst')).toBeOnTheScreen();
  });

  test('a neighboring ring opens, since it was prefetched', async () => {
    await renderSwirl();
    await waitFor(() => expect(listRequests(swirlRoutes.getSwirlView)).toHaveLength(3));
    await setConnected(false);
    await pressControl('Emil Example, Analyst');
    expect(await findCenter('Emil')).toBeOnTheScreen();
  });

  test('a ring that was never loaded offers the way back', async () => {
    await renderSwirl();
    await setConnected(false);
    await pressControl('Example Ltd', 'link');
    await screen.findByText('Not available offline');
    expect(screen.getByRole('button', { name: 'Back to me' })).toBeOnTheScreen();
  });
});

describe('lenses', () => {
  test('lens values are not stored with the rings', async () => {
    stubPayLens();
    await renderSwirl();
    await pressControl('Pay');
    await pressControl('Emil Example, Analyst, Below 0.90: 1');
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain(fakeApi.data.team.employee.email));
    expect(await dumpAsyncStorage()).not.toContain('lowRatio');
  });

  test('the next visit starts under the People lens', async () => {
    stubPayLens();
    await renderSwirl();
    await pressControl('Pay');
    await pressControl('Settings', 'tab');
    await pressControl('Org Swirl', 'tab');
    expect(await screen.findByRole('button', { name: 'People', selected: true })).toBeOnTheScreen();
  });

  test('a lens survives opening a profile', async () => {
    stubPayLens();
    await renderSwirl();
    await pressControl('Pay');
    await pressControl('Open profile');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Pay' })).toBeSelected();
  });

  test.each([
    ['Settings', 'tab'],
    ['My Notes', 'button'],
  ])('a lens ends when the user goes on from a profile to %s', async (name, role) => {
    stubPayLens();
    await renderSwirl();
    await pressControl('Pay');
    await pressControl('Open profile');
    await pressControl(name, role);
    await pressControl('Org Swirl', 'tab');
    expect(screen.getByRole('button', { name: 'People' })).toBeSelected();
  });

  test('the app returns from the background under the People lens', async () => {
    stubPayLens();
    await renderSwirl();
    await pressControl('Pay');
    await returnToForeground();
    expect(screen.getByRole('button', { name: 'People' })).toBeSelected();
  });

  test.each(['tablet', 'phone'])(
    "outside the viewer's scope, a %s says why there is no legend",
    async (device) => {
      fakeApi.setHandler(lensRoutes.getLens, () => ({ legend: null, medianCompaRatio: null, nodes: [] }));
      await renderSwirl({ path: '/swirl?center=top', device });
      await pressControl('Talent');
      expect(await screen.findByText(/only the people below you/)).toBeOnTheScreen();
    },
  );
});

describe('a highlighted analytics list', () => {
  beforeEach(async () => {
    fakeApi.setHandler(lensRoutes.getTalentBranches, () => ({
      total: 4,
      leaverCount: 1,
      teamCount: 1,
      isCenterMatch: false,
      nodes: [{ workerId: fakeApi.data.team.manager.id, count: 1, isMatch: false }],
    }));
    await renderSwirl({ as: 'director' });
    act(() => setSwirlHighlight({ panel: 'talent', filters: { performance: 3 }, label: 'Top performers' }));
  });

  test('gives each branch its count', async () => {
    expect(await screen.findByLabelText(/^Mona Example.*1 highlighted below$/)).toBeOnTheScreen();
  });

  test('accounts for the workers who are in no branch of this ring', async () => {
    expect(
      await screen.findByText('4 workers · 2 outside this team · 1 no longer employed'),
    ).toBeOnTheScreen();
  });
});

test("the previous month's ring leaves out this month's hire", async () => {
  addReport('Nina', { hireDate: getDateInTimeZone(new Date(), 'UTC') });
  await renderSwirl();
  await screen.findByLabelText('Nina Example, Analyst');
  await pressControl('Time travel');
  await pressControl('Previous month');
  await screen.findByLabelText('1 Direct reports');
  expect(screen.queryByLabelText('Nina Example, Analyst')).toBeNull();
});
