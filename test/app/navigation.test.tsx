import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NotesScreen } from '@/app/notes';
import { UnsavedChangesGuard } from '@/components/dialog/UnsavedChangesGuard';
import { fakeApi } from './support/network';
import { findActiveTab, pressControl, renderApp, returnToForeground } from './support/renderApp';

// A lazily loaded, pushed screen whose content each test chooses.
jest.mock('@/app/notes');

const TAB_LABELS = ['Home', 'Org Swirl', 'Time Off', 'Inbox', 'Analytics', 'Admin', 'Settings'];

test.each([
  ['employee', ['Home', 'Time Off', 'Inbox', 'Settings']],
  ['manager', ['Home', 'Org Swirl', 'Time Off', 'Inbox', 'Analytics', 'Settings']],
  ['admin', TAB_LABELS],
])('the rail shows the tabs of the %s role', async (role, expectedLabels) => {
  await renderApp({ as: role });
  expect(TAB_LABELS.filter((name) => screen.queryByRole('tab', { name }))).toEqual(expectedLabels);
});

test('on a phone, Settings opens from More', async () => {
  await renderApp({ as: 'admin', device: 'phone' });
  await pressControl('More');
  await pressControl('Settings');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test.each([
  ['/no/such/page', 'Page not found'],
  ['/admin/audit', 'You do not have access to this page'],
  ['/team-calendar', 'You do not have access to this page'],
])('%s shows an employee "%s" and a way back', async (path, expectedTitle) => {
  await renderApp({ as: 'employee', path });
  expect(await screen.findByText(expectedTitle)).toBeVisible();
  await pressControl('Back to Home');
  await findActiveTab('Home');
  expect(screen.queryByText(expectedTitle)).toBeNull();
});

test('a promotion adds tabs without a new sign-in', async () => {
  await renderApp({ as: 'employee' });
  fakeApi.data.team.employee.role = 'manager';
  await returnToForeground();
  expect(await screen.findByRole('tab', { name: 'Org Swirl' })).toBeVisible();
});

test('a demotion closes a screen that the new role may not open', async () => {
  await renderApp({ as: 'manager', path: '/team-calendar' });
  fakeApi.data.team.manager.role = 'employee';
  await returnToForeground();
  expect(await screen.findByText('You do not have access to this page')).toBeVisible();
});

test('a screen that throws can be rendered again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(NotesScreen).mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ as: 'manager', path: '/notes' });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  jest.mocked(NotesScreen).mockImplementation(() => <Text>Recovered</Text>);
  await pressControl('Try again');
  expect(await screen.findByText('Recovered')).toBeVisible();
});

describe('leaving a screen with unsaved changes', () => {
  beforeEach(async () => {
    jest.mocked(NotesScreen).mockImplementation(() => (
      <>
        <Text>Draft</Text>
        <UnsavedChangesGuard hasUnsavedChanges />
      </>
    ));
    await renderApp({ as: 'manager', path: '/notes' });
    await screen.findByText('Draft');
    await pressControl('Settings', 'tab');
  });

  test('Keep editing stays on the screen', async () => {
    await pressControl('Keep editing');
    expect(await screen.findByText('Draft')).toBeVisible();
  });

  test('Discard continues to the destination', async () => {
    await pressControl('Discard');
    await findActiveTab('Settings');
    expect(screen.queryByText('Draft')).toBeNull();
  });
});
