import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { CenterWorker } from '@/domain/api/swirl';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function CenterActions({ center }: { center: CenterWorker }): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  return <Button label="Open profile" onPress={() => openWorkerProfile(center.id)} />;
}
