import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { DATA_LENSES, LENS_TEXTS } from '@/domain/rules/lenses';
import type { SwirlMode } from '@/hooks/swirl/useSwirlMode';
import type { CenterHandler } from '@/hooks/swirl/useSwirlNavigation';
import { useLayout } from '@/hooks/useLayout';
import { WorkerSearch } from './WorkerSearch';

interface SwirlToolbarProps {
  mode: SwirlMode;
  onCenter: CenterHandler;
}

export const SwirlToolbar = memo(function SwirlToolbar({ mode, onCenter }: SwirlToolbarProps): ReactElement {
  const growClass = useLayout() === 'phone' ? 'grow' : '';
  return (
    <View className="z-10 flex-row flex-wrap items-center gap-2">
      <WorkerSearch onSelect={onCenter} />
      <View role="group" aria-label="Lens" className={`max-w-full flex-row flex-wrap gap-2 ${growClass}`}>
        {[undefined, ...DATA_LENSES].map((lens) => (
          <Pill
            key={lens ?? 'people'}
            label={lens ? LENS_TEXTS[lens].label : 'People'}
            selected={mode.lens === lens}
            onPress={() => mode.selectMode({ lens })}
            className={growClass}
          />
        ))}
      </View>
    </View>
  );
});
