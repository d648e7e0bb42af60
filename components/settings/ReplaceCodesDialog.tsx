import type { ReactElement } from 'react';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { useSecondFactorMutation } from '@/hooks/settings/useSecondFactorMutation';
import { BothFactorsForm } from './BothFactorsForm';
import { SecondFactorDialog } from './SecondFactorDialog';

export function ReplaceCodesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const replacement = useSecondFactorMutation(secondFactorRoutes.replaceRecoveryCodes);
  return (
    <SecondFactorDialog
      title="Get new recovery codes"
      subtitle="Your current ones will stop working."
      recoveryCodes={replacement.data?.recoveryCodes}
      onClose={onClose}
    >
      <BothFactorsForm
        submitButton={{ label: 'Get new codes' }}
        sendFactors={(body) => replacement.mutateAsync({ body })}
      />
    </SecondFactorDialog>
  );
}
