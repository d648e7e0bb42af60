import type { ReactElement } from 'react';
import { CompensationList } from './CompensationList';
import type { ListProps } from './ListPane';
import { NetChangeList } from './NetChangeList';
import { PositionList } from './PositionList';
import { TalentList } from './TalentList';
import { WorkforceList } from './WorkforceList';

export function SelectedList({ list, onClose }: ListProps): ReactElement {
  // Each list starts at its top, in its own order.
  const key = JSON.stringify(list);
  switch (list.panel) {
    case 'workforce':
      return <WorkforceList key={key} list={list} onClose={onClose} />;
    case 'netChange':
      return <NetChangeList key={key} list={list} onClose={onClose} />;
    case 'positions':
      return <PositionList key={key} list={list} onClose={onClose} />;
    case 'compensation':
      return <CompensationList key={key} list={list} onClose={onClose} />;
    case 'talent':
      return <TalentList key={key} list={list} onClose={onClose} />;
  }
}
