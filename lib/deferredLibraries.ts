// The bundler adds a module that two lazy chunks import to the browser's first load. Only this chunk imports
// these libraries, and the controls that wrap them call `useDeferredLibraries`.
export { FlashList } from '@shopify/flash-list';
export { Calendar } from 'react-native-calendars';
export { Dropdown } from 'react-native-element-dropdown';
