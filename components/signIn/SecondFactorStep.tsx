import debounce from 'lodash/debounce';
import { useEffect, type ReactElement } from 'react';
import type { Credentials } from '@/domain/api/credentialFields';
import type { Enrollment } from '@/domain/api/secondFactor';
import { subscribeToUserActivity } from '@/lib/userActivity';
import { showToast } from '@/utils/toast';
import { CodeStep } from './CodeStep';
import { EnrollmentStep } from './EnrollmentStep';

// The step holds a verified password, which must not wait for the next user of an abandoned device.
const CHALLENGE_TIMEOUT_MS = 10 * 60_000;

export interface SecondFactorChallenge {
  /** Sign-in is stateless, so they are sent again with the code. */
  credentials: Credentials;
  /** Present when the tenant requires a second factor that the worker has yet to set up. */
  enrollment?: Enrollment;
}

interface SecondFactorStepProps extends SecondFactorChallenge {
  onCancel: () => void;
}

export function SecondFactorStep({ credentials, enrollment, onCancel }: SecondFactorStepProps): ReactElement {
  useEffect(() => {
    const restartTimeout = debounce(() => {
      onCancel();
      showToast('That took too long. Sign in again.', { tone: 'info' });
    }, CHALLENGE_TIMEOUT_MS);
    restartTimeout();
    const unsubscribeFromActivity = subscribeToUserActivity(restartTimeout);
    return () => {
      unsubscribeFromActivity();
      restartTimeout.cancel();
    };
  }, [onCancel]);

  if (enrollment)
    return <EnrollmentStep credentials={credentials} enrollment={enrollment} onCancel={onCancel} />;
  return <CodeStep credentials={credentials} onCancel={onCancel} />;
}
