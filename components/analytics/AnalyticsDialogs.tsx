import type { PropsWithChildren, ReactElement } from 'react';
import { Dialog } from '@/components/dialog/Dialog';
import {
  setOpenAnalyticsDialog,
  useAnalyticsDialogStore,
  type AnalyticsDialogName,
} from '@/store/analyticsDialog';
import type { AnalyticsParams } from '@/types/analytics';
import { FIGURE_GUIDE_TITLE, TileExplanations } from './FigureGuide';
import { FILTER_LABELS } from './filters/FilterBar';
import { OrgUnitPicker } from './filters/OrgUnitPicker';
import { PeriodPicker } from './filters/PeriodPicker';
import type { ChangeParams } from './panelProps';

function AnalyticsDialog({
  name,
  title,
  children,
}: PropsWithChildren<{ name: AnalyticsDialogName; title: string }>): ReactElement {
  const isOpen = useAnalyticsDialogStore(({ openDialog }) => openDialog === name);
  return (
    <Dialog visible={isOpen} title={title} size="small" onClose={() => setOpenAnalyticsDialog(undefined)}>
      {children}
    </Dialog>
  );
}

interface AnalyticsDialogsProps {
  params: AnalyticsParams;
  onChangeParams: ChangeParams;
}

/** Render it at the screen's root, so that an open dialog survives a change of layout. */
export function AnalyticsDialogs({ params, onChangeParams }: AnalyticsDialogsProps): ReactElement {
  function applyFilter(changes: Partial<AnalyticsParams>): void {
    setOpenAnalyticsDialog(undefined);
    onChangeParams(changes);
  }

  return (
    <>
      <AnalyticsDialog name="orgUnit" title={FILTER_LABELS.orgUnit}>
        <OrgUnitPicker value={params.orgUnit} onChange={(orgUnit) => applyFilter({ orgUnit })} />
      </AnalyticsDialog>
      <AnalyticsDialog name="period" title={FILTER_LABELS.period}>
        <PeriodPicker value={params.period} onChange={(period) => applyFilter({ period })} />
      </AnalyticsDialog>
      <AnalyticsDialog name="figureGuide" title={FIGURE_GUIDE_TITLE}>
        <TileExplanations panel={params.panel} />
      </AnalyticsDialog>
    </>
  );
}
