import type { SwirlView } from '@/domain/api/swirl';
import { formatFullName } from '@/domain/rules/names';

export function describeCenter(
  { center }: SwirlView,
  tenantName: string,
): { title: string; subtitle: string } {
  if (!center) return { title: tenantName, subtitle: 'Whole organization' };
  const subtitles = {
    employed: center.jobTitle,
    notStarted: `Not started yet · ${center.jobTitle}`,
    exited: 'Not employed then',
  };
  return { title: formatFullName(center), subtitle: subtitles[center.employment] };
}
