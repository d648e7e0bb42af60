import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { PALETTES, PASTELS, type Pastel } from '@/constants/tokens';

const VIEW_BOX = '-300 -300 600 600';
const SPIN_DURATION_MS = 2400;
const { onFill, accent, primary } = PALETTES.light;

interface Orbit {
  radius: number;
  nodeRadius: number;
  /** The rotation, in degrees, from which the orbit settles. */
  initialRotation: number;
  nodes: { angle: number; pastel: Pastel }[];
  satelliteAngle: number;
  hasSpokes?: boolean;
}

const ORBITS: Orbit[] = [
  {
    radius: 268,
    nodeRadius: 19,
    initialRotation: -30,
    nodes: [
      { angle: 22, pastel: PASTELS[6] },
      { angle: 118, pastel: PASTELS[2] },
      { angle: 172, pastel: PASTELS[3] },
      { angle: 252, pastel: PASTELS[1] },
    ],
    satelliteAngle: 316,
  },
  {
    radius: 196,
    nodeRadius: 24,
    initialRotation: 45,
    nodes: [
      { angle: 62, pastel: PASTELS[0] },
      { angle: 208, pastel: PASTELS[5] },
      { angle: 334, pastel: PASTELS[4] },
    ],
    satelliteAngle: 140,
  },
  {
    radius: 120,
    nodeRadius: 29,
    initialRotation: -70,
    nodes: [
      { angle: 28, pastel: PASTELS[3] },
      { angle: 150, pastel: PASTELS[1] },
      { angle: 275, pastel: PASTELS[2] },
    ],
    satelliteAngle: 92,
    hasSpokes: true,
  },
];

function getPointOnOrbit(radius: number, angle: number): { x: number; y: number } {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
}

function PersonNode({
  x,
  y,
  radius,
  pastel,
}: {
  x: number;
  y: number;
  radius: number;
  pastel: { background: string; text: string };
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 20})`}>
      <Circle r={24} fill={onFill} fillOpacity={0.14} />
      <Circle r={20} fill={pastel.background} />
      <Circle cy={-5} r={4.8} fill={pastel.text} />
      <Path d="M-9 8.5C-8 0 8 0 9 8.5Q9 10 7.5 10H-7.5Q-9 10 -9 8.5Z" fill={pastel.text} />
    </G>
  );
}

function OrbitLayer({
  radius,
  nodeRadius,
  initialRotation,
  nodes,
  satelliteAngle,
  hasSpokes,
}: Orbit): ReactElement {
  const rotation = useSharedValue(initialRotation);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const satellite = getPointOnOrbit(radius, satelliteAngle);

  useEffect(() => {
    rotation.set(withTiming(0, { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [rotation]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Circle
          r={radius}
          fill={onFill}
          fillOpacity={0.04}
          stroke={onFill}
          strokeOpacity={0.28}
          strokeWidth={1.5}
        />
        <Circle cx={satellite.x} cy={satellite.y} r={radius / 26} fill={accent} />
        {nodes.map(({ angle, pastel }) => {
          const { x, y } = getPointOnOrbit(radius, angle);
          return (
            <G key={angle}>
              {hasSpokes && <Line x2={x} y2={y} stroke={onFill} strokeOpacity={0.4} strokeWidth={1.5} />}
              <PersonNode x={x} y={y} radius={nodeRadius} pastel={pastel} />
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
}

/** People in orbit around a manager. It fills its parent, and is drawn for the primary gradient. */
export function OrbitIllustration(): ReactElement {
  return (
    <View aria-hidden className="flex-1">
      {ORBITS.map((orbit) => (
        <OrbitLayer key={orbit.radius} {...orbit} />
      ))}
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <PersonNode x={0} y={0} radius={50} pastel={{ background: onFill, text: primary }} />
      </Svg>
    </View>
  );
}
