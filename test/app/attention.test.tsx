import { screen } from '@testing-library/react-native';
import { attentionRoutes } from '@/domain/api/attention';
import { ATTENTION_TEXTS } from '@/domain/rules/attention';
import { fakeApi, listRequests } from './support/network';
import { fillField, pressControl, renderApp, returnToForeground } from './support/renderApp';

const REASON = 'Top performance at a compa-ratio of 0.80';

async function openRule() {
  await renderApp({ as: 'admin', path: '/attention' });
  await pressControl(ATTENTION_TEXTS.underpaidTopPerformer.title);
}

beforeEach(() => {
  const { employee, admin } = fakeApi.data.team;
  fakeApi.data.attentionLists.underpaidTopPerformer = {
    items: [
      { ...employee, rowId: 1, reason: REASON, currency: 'EUR', baseSalary: 40_000, costToMidpoint: 10_000 },
      { ...admin, rowId: 2, reason: REASON, currency: 'USD', baseSalary: 80_000, costToMidpoint: 20_000 },
    ],
    costsToMidpoint: [
      { currency: 'EUR', amount: 10_000, workerCount: 1 },
      { currency: 'USD', amount: 20_000, workerCount: 1 },
    ],
  };
});

test.each([
  ['Home', '/', '2 top performers'],
  ['the screen, before a rule is chosen,', '/attention', ATTENTION_TEXTS.underpaidTopPerformer.explanation],
])('%s requests no names or pay', async (_name, path, expectedText) => {
  await renderApp({ as: 'manager', path });
  await screen.findByText(expectedText);
  expect(listRequests(attentionRoutes.listAttentionEntries)).toEqual([]);
});

test('a count on Home opens its entries, each with a reason', async () => {
  await renderApp({ as: 'manager' });
  await pressControl('2 top performers');
  expect(await screen.findByRole('button', { name: 'Emil Example' })).toHaveTextContent(REASON, {
    exact: false,
  });
});

test('the cost to reach the midpoint is shown per currency', async () => {
  await openRule();
  expect(await screen.findByText('€10,000')).toBeOnTheScreen();
  expect(screen.getByText('$20,000')).toBeOnTheScreen();
});

test.each(['Give Feedback', 'Add Note'])('one tap on an entry opens "%s"', async (title) => {
  await openRule();
  await pressControl(`${title}: Emil Example`);
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('an admin is not offered feedback or a note on themselves', async () => {
  await openRule();
  await screen.findByRole('button', { name: 'Give Feedback: Emil Example' });
  expect(screen.queryByRole('button', { name: /: Ada Admin$/ })).toBeNull();
});

test('names and pay are hidden again after the app was in the background', async () => {
  await openRule();
  await screen.findByText('Emil Example');
  await returnToForeground();
  expect(screen.queryByText('Emil Example')).toBeNull();
});

test('a half-written note survives the app going to the background', async () => {
  await openRule();
  await pressControl('Add Note: Emil Example');
  await fillField('Note', 'Ask about');
  await returnToForeground();
  expect(screen.getByDisplayValue('Ask about')).toBeOnTheScreen();
});
