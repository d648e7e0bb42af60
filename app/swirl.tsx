import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useWorkerEditor } from '@/components/profile/useWorkerEditor';
import { ReportingLine } from '@/components/swirl/ReportingLine';
import { ReportList } from '@/components/swirl/ReportList';
import { SwirlCanvas } from '@/components/swirl/SwirlCanvas';
import { SwirlFooter } from '@/components/swirl/SwirlFooter';
import { SwirlFrame } from '@/components/swirl/SwirlFrame';
import { SwirlPlaceholder } from '@/components/swirl/SwirlPlaceholder';
import { SwirlToolbar } from '@/components/swirl/SwirlToolbar';
import { useSwirlMode } from '@/hooks/swirl/useSwirlMode';
import { useSwirlNavigation } from '@/hooks/swirl/useSwirlNavigation';
import { useSwirlOverlay } from '@/hooks/swirl/useSwirlOverlay';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useTextScale } from '@/hooks/useTextScaledLength';
import type { TabScreenProps } from '@/types/navigation';

// At the default text size. A phone in landscape or with very large text starts with the list.
const MIN_WINDOW_HEIGHT_FOR_DIAL = 480;

export function SwirlScreen(screenProps: TabScreenProps<'Swirl'>): ReactElement {
  const isPhone = useLayout() === 'phone';
  const { openWorkerProfile } = useAppNavigation();
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_DIAL * useTextScale();
  const [isListChosen, setIsListChosen] = useState<boolean>();
  const isListShown = isListChosen ?? isWindowShort;
  const mode = useSwirlMode();
  const date = mode.timeTravel?.date;
  const { query, view, page, homeId, isAtHome, setCenter, setPage } = useSwirlNavigation(screenProps, date);
  const overlay = useSwirlOverlay(view, mode);
  const { openEditor, editorDialog } = useWorkerEditor();

  const actions = useMemo(
    () => ({ onCenter: setCenter, onOpenProfile: openWorkerProfile }),
    [setCenter, openWorkerProfile],
  );
  const isTenantEmpty = view?.center === null && view.total === 0 && !mode.timeTravel;
  const shownView = isTenantEmpty ? undefined : view;

  return (
    <>
      <SwirlFrame
        pane={shownView && { view: shownView, mode, overlay, onCenter: setCenter, onOpenEditor: openEditor }}
      >
        <AppText variant="title" className="absolute h-px w-px overflow-hidden">
          Org Swirl
        </AppText>
        <View className={`z-10 ${isPhone ? 'px-4 pt-3' : 'px-6 pt-5'}`}>
          <SwirlToolbar mode={mode} onCenter={setCenter} />
          <View className="flex-row items-center gap-5">
            <ReportingLine view={view} onCenter={setCenter} />
            {!isAtHome && (
              <Button
                variant="link"
                label={homeId ? 'Back to me' : 'Back to the top'}
                onPress={() => setCenter(homeId)}
              />
            )}
          </View>
        </View>
        {!shownView && <SwirlPlaceholder query={query} isTenantEmpty={isTenantEmpty} />}
        {shownView && isListShown && (
          <ReportList view={shownView} entries={overlay.entries} actions={actions} />
        )}
        {shownView && !isListShown && (
          <SwirlCanvas
            view={shownView}
            entries={overlay.entries}
            isCenterHighlighted={overlay.isCenterHighlighted}
            actions={actions}
          />
        )}
        {!isTenantEmpty && (
          <SwirlFooter
            mode={mode}
            page={page}
            total={query.data?.total ?? 0}
            onChangePage={setPage}
            isListShown={isListShown}
            onToggleList={() => setIsListChosen(!isListShown)}
          />
        )}
      </SwirlFrame>
      {editorDialog}
    </>
  );
}
