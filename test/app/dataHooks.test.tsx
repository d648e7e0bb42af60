import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { z } from 'zod';
import { HomeScreen } from '@/app/home';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { QueryList } from '@/components/query/QueryList';
import { SubmitButton } from '@/components/WriteButton';
import { DeferredLibrariesContext } from '@/context/DeferredLibrariesContext';
import { clientIdField, nameField } from '@/domain/api/fields';
import { createPageSchema, pageQuery } from '@/domain/api/pagination';
import { defineRoute } from '@/domain/api/route';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { usePagedRouteQuery, useRoutePrefetch, useRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import * as deferredLibraries from '@/lib/deferredLibraries';
import { ForbiddenError, RuleError } from '@/server/platform/errors';
import { delayNextResponse, dropNextResponse, fakeApi, listRequests, setConnected } from './support/network';
import { fillField, pressControl, renderApp, returnToForeground } from './support/renderApp';

jest.mock('@/app/home');

const sharedFields = { path: '/planets', summary: 'A route for these tests', access: 'employee' } as const;
const listRoute = defineRoute({
  ...sharedFields,
  method: 'GET',
  query: pageQuery,
  response: createPageSchema(z.string()),
});
const createRoute = defineRoute({
  ...sharedFields,
  method: 'POST',
  body: z.object({ id: clientIdField, name: nameField }),
});

function PlanetsScreen() {
  const query = usePagedRouteQuery(listRoute, { query: { limit: 2 } });
  const mutation = useRouteMutation(createRoute, { invalidates: [listRoute] });
  const { clientId } = useClientId();
  const form = useSchemaForm(createRoute.body, { name: '' });
  const submission = useFormSubmission(form, (values) =>
    mutation.mutateAsync({ body: { ...values, id: clientId } }),
  );
  return (
    <>
      <QueryList
        query={query}
        getKey={String}
        renderItem={(name) => <Text>{name}</Text>}
        empty={<Text>None</Text>}
      />
      <Button label="Refresh" onPress={useRefetchVisibleQueries()} />
      <FormTextField control={form.control} name="name" label="Name" />
      <InlineMessage message={submission.errorMessage} />
      <SubmitButton label="Save" submission={submission} />
    </>
  );
}

let planets: string[];

beforeEach(() => {
  planets = ['Mercury'];
  jest.mocked(HomeScreen).mockImplementation(() => (
    <DeferredLibrariesContext value={deferredLibraries}>
      <PlanetsScreen />
    </DeferredLibrariesContext>
  ));
  fakeApi.setHandler(createRoute, (_context, { body }) => {
    if (!planets.includes(body.name)) planets.push(body.name);
  });
  fakeApi.setHandler(listRoute, (_context, { query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      items: planets.slice(startIndex, endIndex),
      nextCursor: endIndex < planets.length ? String(endIndex) : null,
    };
  });
});

test("today is the date in the tenant's time zone", async () => {
  const utcOffsetMs = 14 * 60 * 60_000;
  fakeApi.data.tenant.timeZone = 'Pacific/Kiritimati';
  jest.mocked(HomeScreen).mockImplementation(function TodayScreen() {
    return <Text>{useToday()}</Text>;
  });
  await renderApp({ as: 'employee' });
  expect(screen.getByText(new Date(Date.now() + utcOffsetMs).toISOString().slice(0, 10))).toBeVisible();
});

describe('reads', () => {
  test('a prefetch fills the query with the same route and input', async () => {
    jest.mocked(HomeScreen).mockImplementation(function PrefetchScreen() {
      const prefetchPlanets = useRoutePrefetch(listRoute);
      const { data } = useRouteQuery(listRoute, { query: {} }, { enabled: false });
      return <Button label={data?.items[0] ?? 'Prefetch'} onPress={() => prefetchPlanets({ query: {} })} />;
    });
    await renderApp({ as: 'employee' });
    await pressControl('Prefetch');
    expect(await screen.findByText('Mercury')).toBeVisible();
  });

  test('a list loads the next page when its end is visible', async () => {
    planets = ['Mercury', 'Venus', 'Earth'];
    await renderApp({ as: 'employee' });
    expect(await screen.findByText('Earth')).toBeOnTheScreen();
  });

  test('a failed read loads on Retry', async () => {
    dropNextResponse(listRoute);
    dropNextResponse(listRoute);
    await renderApp({ as: 'employee' });
    await pressControl('Retry');
    expect(await screen.findByText('Mercury')).toBeOnTheScreen();
  });

  test('Refresh refetches the visible queries', async () => {
    await renderApp({ as: 'employee' });
    await screen.findByText('Mercury');
    planets.push('Venus');
    await pressControl('Refresh');
    expect(await screen.findByText('Venus')).toBeOnTheScreen();
  });

  test('a screen that is shown again refetches and keeps its state', async () => {
    await renderApp({ as: 'employee' });
    await fillField('Name', 'Mars');
    await pressControl('Settings', 'tab');
    planets.push('Venus');
    await pressControl('Home', 'tab');
    expect(await screen.findByText('Venus')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mars');
  });

  test('a screen whose data is unchanged does not render when it is hidden and shown again', async () => {
    jest.mocked(HomeScreen).mockImplementation(function FirstPlanetScreen() {
      return <Text>{useRouteQuery(listRoute, { query: {} }).data?.items[0]}</Text>;
    });
    await renderApp({ as: 'employee' });
    await screen.findByText('Mercury');
    jest.mocked(HomeScreen).mockClear();
    await pressControl('Settings', 'tab');
    await pressControl('Home', 'tab');
    await waitFor(() => expect(listRequests(listRoute)).toHaveLength(2));
    expect(HomeScreen).not.toHaveBeenCalled();
  });

  test('a hidden screen does not refetch when the app returns to the foreground', async () => {
    await renderApp({ as: 'employee' });
    await screen.findByText('Mercury');
    await pressControl('Settings', 'tab');
    await returnToForeground();
    expect(listRequests(listRoute)).toHaveLength(1);
  });
});

describe('writes', () => {
  beforeEach(async () => {
    await renderApp({ as: 'employee' });
    await fillField('Name', 'Venus');
  });

  test('a write refetches the routes that it invalidates', async () => {
    await pressControl('Save');
    expect(await screen.findByText('Venus')).toBeOnTheScreen();
  });

  test('Retry after a lost response sends the same id', async () => {
    dropNextResponse(createRoute);
    await pressControl('Save');
    await pressControl('Retry');
    await waitFor(() => expect(listRequests(createRoute)).toHaveLength(2));
    const [firstRequest, secondRequest] = listRequests(createRoute);
    expect(secondRequest.body).toEqual({ name: 'Venus', id: expect.stringContaining(firstRequest.body.id) });
  });

  test('a double tap sends one request', async () => {
    const releaseResponse = delayNextResponse(createRoute);
    await pressControl('Save');
    await pressControl('Save');
    releaseResponse();
    await screen.findByText('Venus');
    expect(listRequests(createRoute)).toHaveLength(1);
  });

  test.each([
    ['Venus', 1],
    ['', 0],
  ])('submitting the name "%s" dismisses the keyboard %i times', async (name, expectedCount) => {
    const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await fillField('Name', name);
    await pressControl('Save');
    isVisible.mockRestore();
    expect(dismiss).toHaveBeenCalledTimes(expectedCount);
  });

  test('offline, the button is disabled with "Connect to continue"', async () => {
    await setConnected(false);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Connect to continue')).toBeVisible();
  });

  test('a 422 that names a field shows beside that field', async () => {
    fakeApi.setHandler(createRoute, () =>
      Promise.reject(new RuleError('taken', 'This name is taken.', 'name')),
    );
    await pressControl('Save');
    expect(await screen.findByHintText('This name is taken.')).toHaveDisplayValue('Venus');
  });

  test.each([
    ['a 403', new ForbiddenError()],
    ['a 422 for a field that the form lacks', new RuleError('full', 'The orbit is full.', 'orbitId')],
  ])('%s shows inline', async (_name, error) => {
    fakeApi.setHandler(createRoute, () => Promise.reject(error));
    await pressControl('Save');
    expect(await screen.findByText(error.message)).toBeVisible();
  });
});
