// One lazy chunk for both screens. The bundler adds code that two chunks share, here the calendar library, to
// the browser's first load.
export { TimeOffScreen } from './timeOff';
export { TimeOffRequestScreen } from './timeOffRequest';
