import type { ReactElement } from 'react';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <UnavailableScreen
      icon="compass-outline"
      title="Page not found"
      message="The address may be mistyped or out of date."
    />
  );
}
