import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { StatusChip } from '@/components/StatusChip';
import { SETUP_STEPS, type SetupStatus, type SetupStep } from '@/domain/api/setup';
import { NEW_RECORD_ID } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { AdminParams, AdminSectionName } from '@/types/admin';

interface StepLink {
  title: string;
  description: string;
  section: AdminSectionName;
  params?: AdminParams;
}

function buildStepLinks(viewerId: string): Record<SetupStep, StepLink> {
  const params = { recordId: NEW_RECORD_ID };
  return {
    orgUnit: {
      title: 'Create your first org unit',
      description: 'Every worker belongs to one.',
      section: 'org-units',
      params,
    },
    worker: {
      title: 'Add your workers',
      description: 'Start at the top, so that managers come first.',
      section: 'workers',
      params: { workerId: NEW_RECORD_ID },
    },
    ownPlacement: {
      title: 'Place yourself in a unit',
      description: 'Until then you are in no swirl or figure.',
      section: 'workers',
      params: { workerId: viewerId },
    },
    compensation: {
      title: 'Record pay',
      description: 'Analytics are built on salaries and ranges.',
      section: 'compensation',
      params,
    },
    timeOffType: {
      title: 'Add a time off type',
      description: 'Such as vacation or sick leave.',
      section: 'time-off-types',
      params,
    },
    grant: { title: 'Grant time off', description: 'To everyone at once, or one by one.', section: 'grants' },
    invitation: {
      title: 'Invite your people',
      description: 'Each gets an email that explains how to sign in.',
      section: 'workers',
      params: { problem: 'neverInvited' },
    },
  };
}

export function SetupChecklist({
  steps,
  nextStep,
}: Pick<SetupStatus, 'steps'> & { nextStep: SetupStep }): ReactElement {
  const { openSection } = useAdminNavigation();
  const stepLinks = buildStepLinks(useSignedInWorker().id);
  const doneCount = SETUP_STEPS.filter((step) => steps[step]).length;
  return (
    <SectionCard
      title="Set up your company"
      actions={<StatusChip tone="primary" label={`${doneCount} of ${SETUP_STEPS.length} done`} />}
      className="grow"
    >
      <View className="mb-3 mt-1 flex-row gap-1">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-2.5 flex-1 rounded-full ${index < doneCount ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      {SETUP_STEPS.map((step) => {
        const { title, description, section, params } = stepLinks[step];
        const isDone = steps[step];
        return (
          <ListRow
            key={step}
            title={title}
            subtitle={isDone ? undefined : description}
            leading={
              <IconTile
                shape="circle"
                icon={isDone ? 'checkmark' : ADMIN_SECTIONS[section].icon}
                tone={isDone ? 'success' : 'neutral'}
              />
            }
            trailing={isDone && <StatusChip label="Done" tone="success" />}
            highlighted={step === nextStep}
            chevron
            onPress={() => openSection(section, params)}
          />
        );
      })}
    </SectionCard>
  );
}
