import { act, screen, waitFor } from '@testing-library/react-native';
import { feedbackRoutes } from '@/domain/api/feedback';
import { addAuthoredRecord, updateAuthoredRecord } from '@/test/support/fakeApi/authoredRecords';
import { dropNextResponse, fakeApi, setConnected } from './support/network';
import { fillField, pressControl, renderApp, resizeWindow } from './support/renderApp';

const openReportProfile = (tab = 'feedback') =>
  renderApp({ as: 'manager', path: `/workers/${fakeApi.data.team.employee.id}?tab=${tab}` });

function addRecord(collection: 'feedback' | 'notes', fields) {
  const { manager, employee } = fakeApi.data.team;
  return addAuthoredRecord(fakeApi.data[collection], manager, employee, {
    visibility: 'managerOnly',
    ...fields,
  });
}

describe('feedback', () => {
  test('the editor says who can read each visibility', async () => {
    await openReportProfile();
    await pressControl('Give Feedback');
    expect(await screen.findByText(/^Emil is notified and can read it/)).toBeOnTheScreen();
    await pressControl('Manager only', 'radio');
    expect(screen.getByText(/^Emil cannot read it/)).toBeOnTheScreen();
  });

  test('text over the limit is refused and kept', async () => {
    await openReportProfile();
    await pressControl('Give Feedback');
    await fillField('Feedback', 'x'.repeat(2001));
    await pressControl('Save');
    expect(await screen.findByText(/at most 2,?000/)).toBeOnTheScreen();
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });

  test('Retry after a lost response stores it once', async () => {
    await openReportProfile();
    await pressControl('Give Feedback');
    await fillField('Feedback', 'Clear demo');
    dropNextResponse(feedbackRoutes.createFeedback);
    await pressControl('Save');
    await pressControl('Retry');
    await screen.findByText('Feedback saved');
    expect(fakeApi.data.feedback).toHaveLength(1);
  });

  test('each opening of the editor creates a new record', async () => {
    await openReportProfile();
    for (const body of ['First', 'Second']) {
      await pressControl('Give Feedback');
      await fillField('Feedback', body);
      await pressControl('Save');
    }
    await waitFor(() => expect(fakeApi.data.feedback.map(({ body }) => body)).toEqual(['Second', 'First']));
  });

  test('the author can change its visibility', async () => {
    addRecord('feedback', { body: 'Clear demo' });
    await openReportProfile();
    await pressControl('Edit feedback');
    await pressControl('Worker and manager', 'radio');
    await pressControl('Save');
    await screen.findByText('Feedback saved');
    expect(fakeApi.data.feedback).toMatchObject([{ body: 'Clear demo', visibility: 'workerAndManager' }]);
  });

  test('after 24 hours it has no Edit or Delete button', async () => {
    addRecord('feedback', {
      body: 'Clear demo',
      createdAt: new Date(Date.now() - 25 * 3_600_000).toISOString(),
    });
    await openReportProfile();
    await screen.findByText('Clear demo');
    expect(screen.queryByRole('button', { name: /^(Edit|Delete) feedback/ })).toBeNull();
  });
});

describe('notes', () => {
  test('a confirmed deletion removes the note', async () => {
    addRecord('notes', { body: 'Wants to lead' });
    await openReportProfile('notes');
    await pressControl('Delete note');
    await pressControl('Delete');
    expect(await screen.findByText('No notes yet')).toBeVisible();
  });

  test('a stale edit shows the other version, and a second Save replaces it', async () => {
    const note = addRecord('notes', { body: 'Original' });
    await openReportProfile('notes');
    await pressControl('Edit note');
    updateAuthoredRecord(note, { body: 'From the other device' });
    await fillField('Note', 'From this device');
    await pressControl('Save');
    await screen.findByText('The other version');
    expect(screen.queryByText(/^Someone else changed/)).toBeNull();
    await pressControl('Save');
    await waitFor(() => expect(note.body).toBe('From this device'));
  });

  test('an edit of a note that was deleted elsewhere can be saved as a new note', async () => {
    addRecord('notes', { body: 'Original' });
    await openReportProfile('notes');
    await pressControl('Edit note');
    fakeApi.data.notes.length = 0;
    await fillField('Note', 'Worth keeping');
    await pressControl('Save');
    await screen.findByText(/^You deleted this elsewhere/);
    await pressControl('Save');
    await waitFor(() => expect(fakeApi.data.notes).toMatchObject([{ body: 'Worth keeping' }]));
  });

  test('an edit keeps its text when the window changes layout', async () => {
    addRecord('notes', { body: 'Original' });
    await openReportProfile('notes');
    await pressControl('Edit note');
    await fillField('Note', 'Half written');
    await act(async () => resizeWindow('phone'));
    expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
  });

  test('a search while offline does not show the previous result', async () => {
    addRecord('notes', { body: 'Wants to lead' });
    await renderApp({ as: 'manager', path: '/notes' });
    await screen.findByText('Wants to lead');
    await setConnected(false);
    await fillField('Search by name or text', 'Porto');
    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  test('search filters My Notes', async () => {
    addRecord('notes', { body: 'Wants to lead' });
    addRecord('notes', { body: 'Moves to Porto' });
    await renderApp({ as: 'manager' });
    await pressControl('My Notes');
    await screen.findByText('Wants to lead');
    await fillField('Search by name or text', 'porto');
    await waitFor(() => expect(screen.queryAllByText('Wants to lead').length).toBe(0));
    expect(screen.getByText('Moves to Porto')).toBeOnTheScreen();
  });
});

test.each([
  ['notes', 'Private notes'],
  ['feedback', 'Feedback I gave'],
])('a former manager reaches their %s from their own profile', async (collection, tabName) => {
  const { manager } = fakeApi.data.team;
  addRecord(collection, { body: 'Written as a manager' });
  manager.role = 'employee';
  await renderApp({ as: 'manager', path: `/workers/${manager.id}` });
  await pressControl('All my notes');
  await pressControl(tabName, 'tab');
  expect(await screen.findByText('Written as a manager')).toBeOnTheScreen();
});
