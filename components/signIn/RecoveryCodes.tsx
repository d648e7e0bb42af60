import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { InlineMessage } from '@/components/InlineMessage';
import { BUTTON_COLUMN_WIDTH, Columns } from '@/components/layout/Columns';
import { CodeText } from './CodeText';

interface RecoveryCodesProps {
  codes: string[];
  loading?: boolean;
  onDone: () => void;
}

export function RecoveryCodes({ codes, loading, onDone }: RecoveryCodesProps): ReactElement {
  return (
    <>
      <InlineMessage
        tone="warning"
        message="Keep these somewhere safe: they are shown only now. Without your authenticator, each signs you in once."
      />
      <Card variant="inset" role="list" aria-label="Recovery codes" className="items-center gap-1">
        {codes.map((code) => (
          <CodeText key={code} role="listitem">
            {code}
          </CodeText>
        ))}
      </Card>
      <Columns minWidth={BUTTON_COLUMN_WIDTH}>
        <CopyButton label="Copy codes" text={codes.join('\n')} />
        <Button label="I saved them" loading={loading} onPress={onDone} />
      </Columns>
    </>
  );
}
