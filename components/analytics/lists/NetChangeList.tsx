import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import type { Choice } from '@/types/choice';
import { EVENT_LISTS, type EventKind } from './eventLists';
import type { ListProps } from './ListPane';
import { WorkforceList } from './WorkforceList';

const KIND_OPTIONS: Choice<EventKind>[] = [
  { value: 'hires', label: 'Hires' },
  { value: 'exits', label: 'Exits' },
];

export function NetChangeList({ list, onClose }: ListProps<'netChange'>): ReactElement {
  const [kind, setKind] = useState<EventKind>('hires');
  const eventList = EVENT_LISTS[kind];
  return (
    <WorkforceList
      list={{ ...eventList, filters: { ...list.filters, ...eventList.filters } }}
      onClose={onClose}
      toolbar={<SegmentedControl label={list.label} options={KIND_OPTIONS} value={kind} onChange={setKind} />}
    />
  );
}
