import { TENANT_CENTER } from '@/constants/swirl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { setSwirlHighlight, type SwirlHighlight } from '@/store/swirlHighlight';

/** Returns a function that opens the swirl at the top of the viewer's scope, with a list's branches highlighted. */
export function useShowInSwirl(): (highlight: SwirlHighlight) => void {
  const { openTab } = useAppNavigation();
  const viewer = useSignedInWorker();
  return (highlight) => {
    setSwirlHighlight(highlight);
    openTab('Swirl', { center: viewer.role === 'admin' ? TENANT_CENTER : viewer.id });
  };
}
