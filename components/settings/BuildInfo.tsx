import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';

export function BuildInfo(): ReactElement {
  const config = Constants.expoConfig;
  const platformName = Platform.select({ ios: 'iOS', android: 'Android', default: 'the browser' });
  const buildNumber = Platform.select({
    ios: config?.ios?.buildNumber,
    android: config?.android?.versionCode?.toString(),
  });
  const details = [
    `Orrery for ${platformName}`,
    config?.version && `Version ${config.version}`,
    buildNumber && `Build ${buildNumber}`,
  ];
  return (
    <View className="flex-row items-center justify-center gap-2">
      <BrandMark size={20} />
      <AppText variant="caption" selectable className="shrink">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
