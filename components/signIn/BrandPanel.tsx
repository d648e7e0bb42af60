import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { GradientFill } from '@/components/GradientFill';
import type { Layout } from '@/hooks/useLayout';
import { OrbitIllustration } from './OrbitIllustration';

const LAYOUT_CLASSES: Record<Layout, { panel: string; illustration: string }> = {
  phone: { panel: 'min-h-32 justify-center p-5', illustration: 'absolute -right-16 -top-16 h-64 w-64' },
  tabletPortrait: {
    panel: 'min-h-[26rem] justify-between p-10',
    illustration: 'absolute -right-20 -top-12 h-[32rem] w-[32rem]',
  },
  tabletLandscape: { panel: 'w-1/2 p-10', illustration: 'my-2 min-h-48 flex-1' },
};

export function BrandPanel({ layout }: { layout: Layout }): ReactElement {
  const classes = LAYOUT_CLASSES[layout];
  return (
    <View className={`overflow-hidden rounded-dialog ${classes.panel}`}>
      <GradientFill />
      <View className="flex-row items-center gap-2.5">
        <BrandMark color="onFill" />
        <AppText
          aria-hidden
          variant="figure"
          color="onFill"
          maxFontSizeMultiplier={1}
          className="web:!text-[24px]"
        >
          Orrery
        </AppText>
      </View>
      <View className={classes.illustration}>
        <OrbitIllustration />
      </View>
      {layout !== 'phone' && (
        <View className={`gap-2 ${layout === 'tabletPortrait' ? 'w-2/5' : ''}`}>
          <AppText variant="display" color="onFill">
            Your people, in one orbit
          </AppText>
          <AppText color="onFill">Teams, time off and approvals, wherever the day takes you.</AppText>
        </View>
      )}
    </View>
  );
}
