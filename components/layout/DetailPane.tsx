import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { PaneContent, type PaneContentProps } from './PaneContent';

/** A card that fills its parent, for the record or form beside a list. */
export function DetailPane(props: PaneContentProps): ReactElement {
  return (
    <Card padded={false} className="flex-1">
      <PaneContent {...props} />
    </Card>
  );
}
