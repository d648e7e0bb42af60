import type { IconName } from '@/components/Icon';
import type { WorkerProblem } from '@/domain/api/setup';

interface ProblemDescription {
  label: string;
  /** Shown when no worker has the problem. */
  resolvedLabel: string;
  consequence: string;
  icon: IconName;
}

export const PROBLEM_DESCRIPTIONS: Record<WorkerProblem, ProblemDescription> = {
  noManager: {
    label: 'No manager',
    resolvedLabel: 'Nobody is missing a manager',
    consequence: 'Their requests go to the admins.',
    icon: 'git-branch-outline',
  },
  noGrant: {
    label: 'No grant this year',
    resolvedLabel: 'Everyone has a grant this year',
    consequence: 'They cannot request time off.',
    icon: 'hourglass-outline',
  },
  noCompensation: {
    label: 'No pay record',
    resolvedLabel: 'Everyone has a pay record',
    consequence: 'They are missing from pay analytics.',
    icon: 'cash-outline',
  },
  neverInvited: {
    label: 'Never invited',
    resolvedLabel: 'Everyone has been invited',
    consequence: 'They have not been told how to sign in.',
    icon: 'mail-outline',
  },
  approvalWaiting: {
    label: 'Approval left waiting',
    resolvedLabel: 'No approval is left waiting',
    consequence: 'Their approver has already been reminded.',
    icon: 'time-outline',
  },
};
