import type { ReactElement, ReactNode } from 'react';
import { ADMIN_SECTION_NAMES, ADMIN_SECTIONS } from '@/components/admin/sections';
import { Select } from '@/components/input/Select';
import { Screen } from '@/components/layout/Screen';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { AdminSectionName } from '@/types/admin';

const SECTION_OPTIONS = ADMIN_SECTION_NAMES.map((name) => ({
  value: name,
  label: ADMIN_SECTIONS[name].title,
}));

interface SectionScreenProps {
  actions?: ReactNode;
  hasOpenRecord?: boolean;
  children: ReactNode;
}

export function SectionScreen({ actions, hasOpenRecord, children }: SectionScreenProps): ReactElement {
  const { section } = useAdminLocation();
  const { replaceParams, goBack } = useAdminNavigation();
  const isPhone = useLayout() === 'phone';
  const refetchVisibleQueries = useRefetchVisibleQueries();

  const sectionMenu = (
    <Select<AdminSectionName | null>
      variant="pill"
      label="Go to section"
      placeholder="Go to"
      options={SECTION_OPTIONS}
      value={null}
      onChange={(name) => name && replaceParams({ section: name })}
    />
  );
  return (
    <Screen
      title={ADMIN_SECTIONS[section].title}
      // On a phone the open record needs the height, and has its own way back.
      hideHeader={isPhone && hasOpenRecord}
      titleAccessory={!isPhone && sectionMenu}
      actions={actions}
      scroll={false}
      onBack={goBack}
      onRefresh={refetchVisibleQueries}
    >
      {children}
    </Screen>
  );
}
