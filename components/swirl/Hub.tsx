import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Avatar } from '@/components/Avatar';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { SwirlView } from '@/domain/api/swirl';
import { formatFullName, formatMonogram } from '@/domain/rules/names';
import { usePalette } from '@/hooks/usePalette';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { convertPolarToPoint } from '@/utils/dial';
import type { HubGeometry } from '@/utils/swirlGeometry';
import { getBoxStyle, getCenteredSquareStyle } from './boxStyles';
import { describeCenter } from './describeCenter';
import { DialText } from './DialText';
import { HubNode } from './HubNode';
import { getNodePressProps, type NodeActions } from './nodePress';
import type { RingMotion } from './ReportNode';

const ARC_HALF_ANGLE = 55;
const CENTER_FILL_RATIO = 0.82;

function ManagerArc({ radius }: { radius: number }): ReactElement {
  const palette = usePalette();
  const { x, y } = convertPolarToPoint(ARC_HALF_ANGLE, radius);
  const size = 2 * radius + 4;
  return (
    <View style={getCenteredSquareStyle(size)}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Path
          d={`M ${-x} ${y} A ${radius} ${radius} 0 0 1 ${x} ${y}`}
          fill="none"
          stroke={palette.primary}
          strokeOpacity={0.55}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

interface HubProps {
  view: SwirlView;
  hub: HubGeometry;
  textScale: number;
  motion: RingMotion;
  isCenterHighlighted: boolean;
  actions: NodeActions;
}

/** The part of the dial that does not turn: the center, and its manager on the inner arc. */
export function Hub({ view, hub, textScale, motion, isCenterHighlighted, actions }: HubProps): ReactElement {
  const palette = usePalette();
  const { tenant } = useSignedInWorker();
  const { centerDisc, centerLabel, managerDisc, managerLabel } = hub;
  const { relation, anchor, presence: ringPresence } = motion;
  const { center } = view;
  const { title, subtitle } = describeCenter(view, tenant.name);
  const manager = view.managers.at(-1);
  const managerName = manager ? formatFullName(manager) : tenant.name;
  const fillSize = Math.round(centerDisc.width * CENTER_FILL_RATIO);
  const isLarge = fillSize > 80;

  const isPaging = relation === 'earlierPage' || relation === 'laterPage';
  const presence = useDerivedValue(() => (isPaging ? 1 : ringPresence.get()));
  const absentCenterPose = useDerivedValue(() => {
    if (relation === 'child') return anchor.get();
    return { x: 0, y: relation === 'parent' ? managerDisc.y : 0, size: managerDisc.width };
  });
  const absentManagerPose = useDerivedValue(() =>
    relation === 'child' ? { x: 0, y: 0, size: fillSize } : { x: 0, y: managerDisc.y * 1.4, size: 0 },
  );
  const labelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(presence.get(), [0.85, 1], [0, 1], 'clamp'),
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, labelStyle]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {center && (
            <>
              <ManagerArc radius={-managerDisc.y} />
              <View style={getBoxStyle(managerLabel)}>
                <DialText
                  fontSize={isLarge ? 12 : 11}
                  lineHeight={managerLabel.height}
                  scale={textScale}
                  color={palette.foreground}
                >
                  {managerName}
                </DialText>
              </View>
            </>
          )}
          <View className="justify-end" style={getBoxStyle(centerLabel)}>
            <DialText
              weight="bold"
              fontSize={isLarge ? 18 : 15}
              lineHeight={23}
              scale={textScale}
              color={palette.foreground}
            >
              {title}
            </DialText>
            <DialText fontSize={12} lineHeight={17} scale={textScale} color={palette.muted}>
              {subtitle}
            </DialText>
          </View>
        </View>
        {view.total === 0 && (
          <View
            className="items-center"
            style={getBoxStyle({ ...centerLabel, y: centerLabel.y + 58 * textScale })}
          >
            <View className="rounded-full border border-border bg-card px-3 py-1">
              <DialText fontSize={13} scale={textScale} color={palette.muted}>
                No direct reports
              </DialText>
            </View>
          </View>
        )}
      </Animated.View>
      {center && (
        <HubNode
          {...getNodePressProps(actions, manager?.id)}
          aria-label={`Up to ${managerName}`}
          disc={managerDisc}
          presence={presence}
          absentPose={absentManagerPose}
        >
          <View className="rounded-full" style={{ boxShadow: `0 0 0 2px ${palette.page}` }}>
            {manager ? (
              <Avatar person={manager} size={managerDisc.width} shape="circle" />
            ) : (
              <IconTile icon="business-outline" size={managerDisc.width} shape="circle" />
            )}
          </View>
        </HubNode>
      )}
      <HubNode
        aria-label={center ? `Profile of ${title}` : title}
        disabled={!center}
        // The center arrives from the tapped position, where the second tap of a double tap would hit it.
        ignoresSecondTap
        onPress={() => center && actions.onOpenProfile(center.id)}
        onLongPress={() => center && actions.onOpenProfile(center.id)}
        disc={centerDisc}
        presence={presence}
        absentPose={absentCenterPose}
      >
        <View
          className="absolute inset-0 rounded-full"
          style={
            isCenterHighlighted
              ? { backgroundColor: palette.accent, boxShadow: `0 0 24px ${palette.accent}` }
              : { backgroundColor: palette.primary, opacity: 0.16 }
          }
        />
        <View
          className="items-center justify-center overflow-hidden rounded-full"
          style={{ width: fillSize, height: fillSize }}
        >
          <GradientFill />
          {center ? (
            <DialText weight="bold" fontSize={Math.round(fillSize / 3)} color={palette.onFill}>
              {formatMonogram(center)}
            </DialText>
          ) : (
            <Icon name="business-outline" color="onFill" size={Math.round(fillSize * 0.42)} />
          )}
        </View>
      </HubNode>
    </>
  );
}
