import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';

/** Confirms in its own label, because a toast would be hidden by a dialog. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      variant="outline"
      label={isCopied ? 'Copied' : label}
      icon={isCopied ? 'checkmark-outline' : 'copy-outline'}
      onPress={async () => setIsCopied(await setStringAsync(text))}
    />
  );
}
