import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CopyButton } from '@/components/CopyButton';
import type { Enrollment } from '@/domain/api/secondFactor';
import { CodeText } from './CodeText';
import { QrCode } from './QrCode';

function formatInGroupsOfFour(key: string): string {
  return key.replace(/.{4}(?=.)/g, '$& ');
}

export function AuthenticatorKey({ enrollment }: { enrollment: Enrollment }): ReactElement {
  return (
    <>
      <AppText>Scan this with an authenticator app, then enter the code that it shows.</AppText>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <QrCode label="QR code for your authenticator app" value={enrollment.uri} />
        <View className="shrink grow basis-[8.5rem] gap-2">
          <AppText variant="caption">Or type this key</AppText>
          <CodeText>{formatInGroupsOfFour(enrollment.key)}</CodeText>
          <CopyButton label="Copy key" text={enrollment.key} />
        </View>
      </View>
    </>
  );
}
