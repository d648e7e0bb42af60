import type { IconName } from '@/components/Icon';
import type { WorkerProblem } from '@/domain/api/setup';

export const PROBLEM_DESCRIPTIONS: Record<
  WorkerProblem,
  { label: string; consequence: string; icon: IconName }
> = {
  noManager: {
    label: 'No manager',
    consequence: 'Their requests go to the admins.',
    icon: 'git-branch-outline',
  },
  noGrant: {
    label: 'No grant this year',
    consequence: 'They cannot request time off.',
    icon: 'hourglass-outline',
  },
  noCompensation: {
    label: 'No pay record',
    consequence: 'They are missing from pay analytics.',
    icon: 'cash-outline',
  },
  neverInvited: {
    label: 'Never invited',
    consequence: 'They have not been told how to sign in.',
    icon: 'mail-outline',
  },
  approvalWaiting: {
    label: 'Approval left waiting',
    consequence: 'Their approver has already been reminded.',
    icon: 'time-outline',
  },
};
