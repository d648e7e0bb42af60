import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import type { BandCounts, BranchMatches, LensView } from '@/domain/api/lenses';
import type { RingWorker } from '@/domain/api/swirl';
import { LENS_BAND_LABELS, type LensBand } from '@/domain/rules/lenses';
import { formatNumber } from './formatNumbers';

/** A worker on the ring, with what the active lens or highlight says about their branch. */
export interface RingEntry {
  worker: RingWorker;
  /** For a one-line label: the first name, or the last name when only the first name repeats on the page. */
  shortName: string;
  /** Under a lens, the bands with any workers. Empty outside the viewer's scope. */
  bands?: BandCounts;
  /** Under a lens, the bands of the worker's direct reports. */
  reportBands?: BandCounts;
  /** Under a highlight. `count` includes the worker, who is in the list if `isMatch`. */
  matches?: { count: number; isMatch: boolean };
}

export function buildRingEntries(
  workers: RingWorker[],
  { lensNodes, matchNodes }: { lensNodes?: LensView['nodes']; matchNodes?: BranchMatches['nodes'] },
): RingEntry[] {
  const firstNameCounts = countBy(workers, 'firstName');
  const lastNameCounts = countBy(workers, 'lastName');
  return workers.map((worker) => {
    const { firstName, lastName } = worker;
    const lensNode = lensNodes?.find(({ workerId }) => workerId === worker.id);
    const matches = matchNodes?.find(({ workerId }) => workerId === worker.id);
    return {
      worker,
      shortName: firstNameCounts[firstName] !== 1 && lastNameCounts[lastName] === 1 ? lastName : firstName,
      bands: lensNodes && (lensNode?.bands.filter(({ count }) => count > 0) ?? []),
      reportBands: lensNode?.reportBands,
      matches: matchNodes && (matches ?? { count: 0, isMatch: false }),
    };
  });
}

/** The band of the worker at `index` when workers are sorted by band. Undefined past the last of them. */
export function findBandAtIndex(bands: BandCounts, index: number): LensBand | undefined {
  return bands.find((_, bandIndex) => index < sumBy(bands.slice(0, bandIndex + 1), 'count'))?.band;
}

/** What the worker's node shows besides the name, in words. */
export function describeRingWorker({ jobTitle, employment, teamSize }: RingWorker): string[] {
  return compact([
    jobTitle,
    employment === 'notStarted' && 'Not started yet',
    teamSize > 0 && `${formatNumber(teamSize)} in the team`,
  ]);
}

/** What the active lens or highlight adds to the node, in words. */
export function describeOverlay({ bands = [], matches }: RingEntry): string[] {
  const teamMatchCount = matches ? matches.count - Number(matches.isMatch) : 0;
  return compact([
    ...bands.map(({ band, count }) => `${LENS_BAND_LABELS[band]}: ${formatNumber(count)}`),
    matches?.isMatch && 'Highlighted',
    teamMatchCount > 0 && `${formatNumber(teamMatchCount)} highlighted below`,
  ]);
}
