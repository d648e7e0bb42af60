import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/AppText';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

/** A key or code that the user may have to transcribe. */
export function CodeText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText selectable className="max-w-full" style={MONOSPACE_STYLE} {...props} />;
}
