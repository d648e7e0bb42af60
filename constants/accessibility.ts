import { Platform, type Role } from 'react-native';

/** React Native has no `listbox` role, which browsers require around options. */
export const LISTBOX_PROPS = { role: (Platform.OS === 'web' ? 'listbox' : 'list') as Role };
