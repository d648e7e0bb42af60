import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Fact } from '@/components/Fact';
import { showToast } from '@/utils/toast';

const ZERO_WIDTH_SPACE = '\u200B';

export function EmailFact({ email, className }: { email: string; className?: string }): ReactElement {
  function composeMail(): void {
    const mailUrl = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
    Linking.openURL(mailUrl).catch(() => showToast('This device has no email app', { tone: 'error' }));
  }
  // Without a break opportunity, a long address would wrap in the middle of a word.
  const wrappableEmail = email.replace('@', `${ZERO_WIDTH_SPACE}@`);
  return <Fact label="Email" value={wrappableEmail} className={className} onPress={composeMail} />;
}
