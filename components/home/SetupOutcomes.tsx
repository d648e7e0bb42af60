import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Columns } from '@/components/layout/Columns';
import { SectionCard } from '@/components/SectionCard';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AdminSectionName } from '@/types/admin';

interface Outcome {
  icon: IconName;
  title: string;
  description: string;
  actionLabel: string;
  section: AdminSectionName;
}

const OUTCOMES: Outcome[] = [
  {
    icon: 'planet-outline',
    title: 'Your organization at a glance',
    description: 'Units, workers and reporting lines become a chart that managers spin to reach any profile.',
    actionLabel: 'Add org units',
    section: 'org-units',
  },
  {
    icon: 'calendar-outline',
    title: 'Time off without paperwork',
    description:
      'Once hours are granted, everyone sees their balance here, and requests go to their manager.',
    actionLabel: 'Add time off types',
    section: 'time-off-types',
  },
  {
    icon: 'bar-chart-outline',
    title: 'Headcount, pay and talent',
    description: 'Salaries and ratings feed the analytics. Each manager sees only the people below them.',
    actionLabel: 'Add salaries',
    section: 'compensation',
  },
];

/** For an empty tenant: the main features, each with a link to the records that it needs. */
export function SetupOutcomes(): ReactElement {
  const { openAdminSection } = useAppNavigation();
  return (
    <SectionCard title="What your people will get">
      <Columns>
        {OUTCOMES.map(({ icon, title, description, actionLabel, section }) => (
          <Touchable
            key={section}
            onPress={() => openAdminSection(section)}
            className="grow gap-2 rounded-control bg-inset p-5"
          >
            <IconTile icon={icon} size={56} />
            <AppText variant="rowTitle" className="mt-2">
              {title}
            </AppText>
            <AppText color="muted">{description}</AppText>
            <AppText variant="label" color="primary" className="mt-auto pt-2">
              {actionLabel}
            </AppText>
          </Touchable>
        ))}
      </Columns>
    </SectionCard>
  );
}
