import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Fact } from '@/components/Fact';
import { showToast } from '@/utils/toast';

export function EmailFact({ email, className }: { email: string; className?: string }): ReactElement {
  function composeMail(): void {
    const mailUrl = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
    Linking.openURL(mailUrl).catch(() => showToast('This device has no email app', { tone: 'error' }));
  }
  return <Fact label="Email" value={email} className={className} onPress={composeMail} />;
}
