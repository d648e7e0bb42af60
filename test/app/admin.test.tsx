import { act, screen, waitFor } from '@testing-library/react-native';
import { listFieldChanges } from '@/components/admin/fieldChanges';
import { searchTimeZones } from '@/components/admin/tenant/timeZones';
import { timeOffTypeRoutes } from '@/domain/api/timeOffTypes';
import { findOrAddType } from '@/test/support/fakeApi/timeOffRecords';
import { dropNextResponse, fakeApi, listRequests, setConnected } from './support/network';
import { fillField, pressControl, renderApp, resizeWindow } from './support/renderApp';

function openTypeForm(recordId: string) {
  return renderApp({ as: 'admin', path: `/admin/time-off-types?recordId=${recordId}` });
}

function listSentTypeIds() {
  return listRequests(timeOffTypeRoutes.createTimeOffType).map(({ body }) => body.id);
}

test('"Save and add another" clears the form and gives the next record its own id', async () => {
  await openTypeForm('new');
  for (const name of ['Vacation', 'Sick leave']) {
    await fillField('Name', name);
    await pressControl('Save and add another');
    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  }
  expect(new Set(listSentTypeIds()).size).toBe(2);
});

test('Retry after a lost reply sends the same id', async () => {
  await openTypeForm('new');
  await fillField('Name', 'Vacation');
  dropNextResponse(timeOffTypeRoutes.createTimeOffType);
  await pressControl('Save');
  await pressControl('Retry');
  await screen.findByText('Time off type added');
  const [firstId, secondId] = listSentTypeIds();
  expect(secondId).toBe(firstId);
});

test('a stale edit merges the typed name with the concurrent change', async () => {
  const type = findOrAddType(fakeApi.data);
  await openTypeForm(type.id);
  await fillField('Name', 'Annual leave');
  Object.assign(type, { active: false, version: 2 });
  await pressControl('Save');
  await screen.findByText(/Active: from Yes to No/);
  await pressControl('Save');
  await waitFor(() => expect(type).toMatchObject({ name: 'Annual leave', active: false }));
});

test('deleting the only record leads back to the empty state', async () => {
  await openTypeForm(findOrAddType(fakeApi.data).id);
  await pressControl('Delete time off type');
  await pressControl('Delete');
  expect(await screen.findByText('No time off types yet')).toBeOnTheScreen();
});

test('a form cannot be saved offline', async () => {
  await openTypeForm('new');
  await fillField('Name', 'Vacation');
  await setConnected(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('when the window changes layout', () => {
  test('a dialog that was opened from the header keeps its text', async () => {
    await renderApp({ as: 'admin', path: '/admin/grants?recordId=new' });
    await pressControl('Copy to next year');
    await fillField('Carry over at most', '37,5');
    await act(async () => resizeWindow('phone'));
    // The test renderer leaves a modal inside the collapsed header. Devices and browsers present it outside.
    expect(screen.getByDisplayValue('37,5', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("the audit log's filter dialog keeps its text", async () => {
    await renderApp({ as: 'admin', path: '/admin/audit', device: 'phone' });
    await pressControl('Filter');
    await fillField('Changed by', 'Mon');
    await act(async () => resizeWindow('tablet'));
    expect(screen.getByDisplayValue('Mon')).toBeOnTheScreen();
  });
});

test('a change is described without ids, enum values or ISO dates', () => {
  const before = { managerId: 'a', managerName: 'Mona', exitDate: null, visibility: 'managerOnly' };
  const after = {
    managerId: null,
    managerName: null,
    exitDate: '2027-06-07',
    visibility: 'workerAndManager',
  };
  expect(listFieldChanges(before, after)).toEqual([
    { label: 'Manager', before: 'Mona', after: 'None' },
    { label: 'Exit date', before: 'None', after: '7 June 2027' },
    { label: 'Visible to', before: 'Manager only', after: 'Worker and manager' },
  ]);
});

test.each([
  ['new york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['mumbai', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone search for "%s" finds %s first', (query, expectedTimeZone) => {
  expect(searchTimeZones(query)[0].id).toBe(expectedTimeZone);
});
