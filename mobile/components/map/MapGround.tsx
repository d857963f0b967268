import { useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop, Text } from 'react-native-svg';
import { fontFamily } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { distanceUnitKm, formatDistance } from '@/services/distanceFormat';
import { clamp, project, roundStep, type Offset, type Size } from '@/utils/mapCamera';
import type { CanvasProps } from './mapTypes';

const MIN_RING_GAP = 64;
const LABEL_MARGIN = 22;
const LIGHT_KM = 0.45;
const MAX_LIGHTS = 80;

/** Grid lines that keep to the ground, so that a drag is felt even where there are no pins. */
function gridPath({ width, height }: Size, origin: Offset, gap: number): string {
  const lines = (length: number, through: number) =>
    Array.from({ length: Math.ceil(length / gap) + 2 }, (_, n) => (through % gap) + n * gap);
  return [
    ...lines(width, origin.x).map((x) => `M${x} 0V${height}`),
    ...lines(height, origin.y).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** All of the drawn map but its pins. It shows no streets, as it knows none. */
export function MapGround({ camera, size, origin, lights = [] }: CanvasProps) {
  const { colors, scheme } = useTheme();
  const glowId = useId().replace(/\W/g, '');
  const onScreen = ({ x, y }: Offset) => ({ x: x + size.width / 2, y: y + size.height / 2 });
  const originOffset = project(camera, origin);
  const centre = onScreen(originOffset);
  const inView = Math.hypot(size.width, size.height) / 2;

  const ringUnits = roundStep(Math.max(0.1, (MIN_RING_GAP * camera.kmPerPoint) / distanceUnitKm));
  const ringKm = ringUnits * distanceUnitKm;
  const ringGap = ringKm / camera.kmPerPoint;
  const away = Math.hypot(originOffset.x, originOffset.y);
  const firstRing = Math.max(1, Math.floor((away - inView) / ringGap));
  const rings = Array.from({ length: Math.ceil((2 * inView) / ringGap) }, (_, n) => firstRing + n);
  // Labels run towards the middle of the map, so that some stay in view wherever it is dragged.
  const alongLongSide = size.width > size.height ? 0 : -Math.PI / 2;
  const bearing =
    away > size.width / 2 ? Math.atan2(-originOffset.y, -originOffset.x) : alongLongSide;
  const labels = rings
    .map((ring) => ({
      ring,
      x: centre.x + ring * ringGap * Math.cos(bearing),
      y: centre.y + ring * ringGap * Math.sin(bearing),
    }))
    .filter(({ x, y }) => Math.min(x, y, size.width - x) > LABEL_MARGIN);

  const lightRadius = clamp(LIGHT_KM / camera.kmPerPoint, 44, 130);
  const lit = lights
    .map((light) => project(camera, light))
    .filter(({ x, y }) => Math.hypot(x, y) < inView + lightRadius)
    .slice(0, MAX_LIGHTS)
    .map(onScreen);

  return (
    <Svg {...size} aria-hidden>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.like} stopOpacity={scheme === 'dark' ? 0.22 : 0.16} />
          <Stop offset={0.5} stopColor={colors.accent} stopOpacity={0.06} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={gridPath(size, centre, ringGap / 4)} stroke={colors.accent} strokeOpacity={0.07} />
      {lit.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={lightRadius} fill={`url(#${glowId})`} />
      ))}
      {rings.map((ring) => (
        <Circle
          key={ring}
          cx={centre.x}
          cy={centre.y}
          r={ring * ringGap}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.25}
        />
      ))}
      {labels.map(({ ring, x, y }) => (
        <Text
          key={ring}
          x={x}
          y={y - 5}
          textAnchor="middle"
          fontFamily={fontFamily('semibold')}
          fontSize={11}
          fill={colors.accent}
        >
          {formatDistance(ring * ringKm)}
        </Text>
      ))}
      {!!origin.radiusKm && Math.abs(origin.radiusKm / camera.kmPerPoint - away) < inView && (
        <Circle
          cx={centre.x}
          cy={centre.y}
          r={origin.radiusKm / camera.kmPerPoint}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeOpacity={0.6}
        />
      )}
    </Svg>
  );
}
