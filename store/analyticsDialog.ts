import { createSessionScopedStore } from './sessionScopedStore';

export type AnalyticsDialogName = 'orgUnit' | 'period' | 'figureGuide';

// Not in the controls that open the dialogs, which remount when the layout changes.
export const useAnalyticsDialogStore = createSessionScopedStore<{ openDialog?: AnalyticsDialogName }>(
  () => ({}),
);

export function setOpenAnalyticsDialog(openDialog: AnalyticsDialogName | undefined): void {
  useAnalyticsDialogStore.setState({ openDialog });
}
