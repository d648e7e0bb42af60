import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { ToggleRow } from '@/components/input/ToggleRow';
import { SectionCard } from '@/components/SectionCard';
import { useAppearanceStore, type AppearancePreference } from '@/store/appearance';
import { IDLE_TIMEOUT_MINUTES, setSharedDevice, useSharedDeviceStore } from '@/store/sharedDevice';
import type { Choice } from '@/types/choice';

const APPEARANCE_OPTIONS: Choice<AppearancePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DeviceCard(): ReactElement {
  const { preference, setPreference } = useAppearanceStore();
  const isSharedDevice = useSharedDeviceStore((state) => state.isSharedDevice);
  return (
    <SectionCard title="On this device">
      <View className="gap-2">
        <AppText variant="label">Appearance</AppText>
        <SegmentedControl
          role="radiogroup"
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
        <ToggleRow
          label="Shared device"
          description={`Signs anyone out after ${IDLE_TIMEOUT_MINUTES} minutes without use`}
          value={isSharedDevice}
          onChange={setSharedDevice}
        />
      </View>
    </SectionCard>
  );
}
