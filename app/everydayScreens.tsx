// One lazy chunk for every screen after Home, except Analytics and Admin. The bundler adds code that two chunks
// share to the browser's first load.
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { InboxScreen as InboxContent } from './inbox';
import { SwirlScreen as SwirlContent } from './swirl';

export { AttentionScreen } from './attention';
export { NotesScreen } from './notes';
export { SettingsScreen } from './settings';
export { TeamCalendarScreen } from './teamCalendar';
export { TimeOffScreen } from './timeOff';
export { TimeOffRequestScreen } from './timeOffRequest';
export { WorkerProfileScreen } from './workerProfile';

/** A single root view around the app would put the gesture library into the first load. */
function withGestureRoot<Props extends object>(Content: ComponentType<Props>): ComponentType<Props> {
  return function GestureScreen(props: Props): ReactElement {
    return (
      <GestureHandlerRootView>
        <Content {...props} />
      </GestureHandlerRootView>
    );
  };
}

export const InboxScreen = withGestureRoot(InboxContent);
export const SwirlScreen = withGestureRoot(SwirlContent);
