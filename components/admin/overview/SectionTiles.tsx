import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ADMIN_SECTION_NAMES, ADMIN_SECTIONS } from '@/components/admin/sections';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';

const MIN_TILE_WIDTH = 230;

export function SectionTiles(): ReactElement {
  const { openSection } = useAdminNavigation();
  const flexBasis = useTextScaledLength(MIN_TILE_WIDTH);
  return (
    <View className="grow flex-row flex-wrap content-stretch gap-3">
      {ADMIN_SECTION_NAMES.map((name) => {
        const { title, description, icon, tone } = ADMIN_SECTIONS[name];
        return (
          <Touchable
            key={name}
            role="link"
            onPress={() => openSection(name)}
            style={{ flexBasis: name === 'workers' ? '100%' : flexBasis }}
            className="shrink grow flex-row items-center gap-3 rounded-card border border-border bg-card p-4"
          >
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="caption">{description}</AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
