import { CommonActions, StackActions, StackRouter, TabRouter } from '@react-navigation/native';
import { addParamHistory, pushParam } from '@/lib/paramHistory';

const OPTIONS = { routeNames: ['Home', 'List', 'Other'], routeParamList: {}, routeGetIdList: {} };
const { goBack, navigate, setParams } = CommonActions;

/** Applies `actions` after going from Home to List, and returns the focused route's name and `id` param. */
function applyActions(router, actions) {
  const { getStateForAction } = addParamHistory(router);
  const { routes, index } = [navigate('List'), ...actions].reduce(
    (state, action) => getStateForAction(state, action, OPTIONS),
    router.getInitialState(OPTIONS),
  );
  return { name: routes[index].name, id: routes[index].params?.id };
}

describe.each([
  ['tabs', TabRouter({ backBehavior: 'fullHistory' })],
  ['a stack', StackRouter({})],
])('in %s', (_name, router) => {
  test('Back restores the previous value of a pushed param', () => {
    const actions = [pushParam('id', '1'), pushParam('id', '2'), goBack()];
    expect(applyActions(router, actions)).toEqual({ name: 'List', id: '1' });
  });

  test('Back leaves the screen once its pushed entries are gone', () => {
    expect(applyActions(router, [pushParam('id', '1'), goBack(), goBack()])).toEqual({ name: 'Home' });
  });

  test('pushing the current value adds no entry', () => {
    const actions = [pushParam('id', '1'), pushParam('id', '1'), goBack()];
    expect(applyActions(router, actions)).toEqual({ name: 'List' });
  });

  test('clearing a pushed param removes its entry', () => {
    const actions = [pushParam('id', '1'), setParams({ id: undefined }), goBack()];
    expect(applyActions(router, actions)).toEqual({ name: 'Home' });
  });

  test('Back from another screen keeps the pushed param', () => {
    const actions = [pushParam('id', '1'), navigate('Other'), goBack()];
    expect(applyActions(router, actions)).toEqual({ name: 'List', id: '1' });
  });
});

test('popping a screen removes its pushed entries', () => {
  const actions = [navigate('Other'), pushParam('id', '1'), StackActions.pop(), goBack()];
  expect(applyActions(StackRouter({}), actions)).toEqual({ name: 'Home' });
});
