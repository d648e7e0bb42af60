// React Navigation 7 adds a history entry only for a new screen. These router overrides add one for a param, so
// that the browser's Back and Android's back button restore the param's previous value.
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';

interface PushParamAction extends NavigationAction {
  type: 'PUSH_PARAM';
  payload: { name: string; value: string };
}

/** An entry of the tab router's `fullHistory`. The browser's history follows the number of entries. */
interface HistoryEntry {
  type: 'route';
  key: string;
  params?: object;
  /** The name of the param that the next entry pushed. */
  pushedParam?: string;
}

/** Sets a param of the focused screen in a new history entry. Clearing the param later removes that entry. */
export function pushParam(name: string, value: string): PushParamAction {
  return { type: 'PUSH_PARAM', payload: { name, value } };
}

function isPushParamAction(action: NavigationAction): action is PushParamAction {
  return action.type === 'PUSH_PARAM';
}

function getFocusedParam({ routes, index }: NavigationState, name: string): unknown {
  return (routes[index]?.params as Record<string, unknown> | undefined)?.[name];
}

/** The stack router keeps no history, so each of its routes gets at least one entry here. */
function getHistory(state: NavigationState): HistoryEntry[] {
  const history = (state.history ?? []) as HistoryEntry[];
  if (state.type !== 'stack') return history;
  return state.routes.flatMap(({ key }) => {
    const entries = history.filter((entry) => entry.key === key);
    return entries.length > 0 ? entries : [{ type: 'route', key }];
  });
}

function pushEntry<State extends NavigationState>(state: State, nextState: State, name: string): State {
  const route = state.routes[state.index];
  if (!route || getFocusedParam(state, name) === getFocusedParam(nextState, name)) return nextState;
  const history: HistoryEntry[] = [
    ...getHistory(state).slice(0, -1),
    { type: 'route', key: route.key, params: route.params, pushedParam: name },
    { type: 'route', key: route.key, params: nextState.routes[state.index]?.params },
  ];
  return { ...nextState, history };
}

/** Returns undefined unless the last entry came from `pushParam`. */
function popEntry<State extends NavigationState>(state: State): State | undefined {
  const history = getHistory(state).slice(0, -1);
  const previousEntry = history.pop();
  if (!previousEntry?.pushedParam) return undefined;
  const { pushedParam, ...entry } = previousEntry;
  return {
    ...state,
    routes: state.routes.map((route) =>
      route.key === entry.key ? { ...route, params: entry.params } : route,
    ),
    history: [...history, entry],
  };
}

function removeClearedEntry<State extends NavigationState>(state: State): State {
  if (!state.history) return state;
  const history = getHistory(state);
  const pushedParam = history.at(-2)?.pushedParam;
  const isCleared = pushedParam !== undefined && getFocusedParam(state, pushedParam) === undefined;
  return { ...state, history: isCleared ? [...history.slice(0, -2), ...history.slice(-1)] : history };
}

/** The `UNSTABLE_router` of a stack navigator, or of a tab navigator whose `backBehavior` is `fullHistory`. */
export function addParamHistory<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const poppedState = action.type === 'GO_BACK' && popEntry(state);
      if (poppedState) return poppedState;
      if (isPushParamAction(action)) {
        const { name, value } = action.payload;
        const setParamsAction = { ...action, ...CommonActions.setParams({ [name]: value }) };
        const nextState = router.getStateForAction(state, setParamsAction, options);
        return nextState?.stale === false ? pushEntry(state, nextState as State, name) : nextState;
      }
      const nextState = router.getStateForAction(state, action, options);
      return nextState?.stale === false ? removeClearedEntry(nextState as State) : nextState;
    },
  };
}
