import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RingWorker } from '@/domain/api/swirl';
import { formatFullName, formatMonogram } from '@/domain/rules/names';
import { usePalette } from '@/hooks/usePalette';
import { formatCompactNumber } from '@/utils/formatNumbers';
import { pickPastel } from '@/utils/pastels';
import type { RingEntry } from '@/utils/ringEntries';
import { LABEL_LINE_HEIGHT, type NodeGeometry } from '@/utils/swirlGeometry';
import { getBoxStyle } from './boxStyles';
import { DialText } from './DialText';
import { Halo } from './Halo';

// Sets a pale disc off from the glow behind it.
const RIM_ALPHA = '1A';
const NAME_FONT_SIZES = { min: 9, max: 12 };
const NAME_PADDING = 8;
// The width of an average character of the bold face, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

export interface ReportFaceProps {
  entry: RingEntry;
  node: NodeGeometry;
  centerOrgUnitId: string | undefined;
}

/** A worker who leads a team in another org unit than the center's stands for that unit. */
function describeRole(worker: RingWorker, centerOrgUnitId: string | undefined): string {
  if (worker.employment === 'notStarted') return 'Not started yet';
  const leadsOtherUnit = centerOrgUnitId && worker.teamSize > 0 && worker.orgUnitId !== centerOrgUnitId;
  return leadsOtherUnit ? worker.orgUnitName : worker.jobTitle;
}

function ReportLabel({
  entry: { worker, shortName, matches },
  node,
  centerOrgUnitId,
}: ReportFaceProps): ReactElement | null {
  const palette = usePalette();
  if (!node.label) return null;
  const color = matches?.count === 0 ? palette.placeholder : palette.foreground;
  const nameLines = node.labelContent === 'fullName' ? [worker.firstName, worker.lastName] : [shortName];
  return (
    <View className="items-center" style={getBoxStyle(node.label)}>
      {node.labelContent === 'nameAndRole' ? (
        <>
          <DialText fontSize={12} lineHeight={17} scale={node.textScale} color={color}>
            {formatFullName(worker)}
          </DialText>
          <DialText fontSize={11} lineHeight={15} scale={node.textScale} color={palette.placeholder}>
            {describeRole(worker, centerOrgUnitId)}
          </DialText>
        </>
      ) : (
        nameLines.map((line, index) => (
          <DialText
            key={index}
            fontSize={line.length > 8 ? 10 : 11}
            lineHeight={LABEL_LINE_HEIGHT}
            scale={node.textScale}
            color={color}
          >
            {line}
          </DialText>
        ))
      )}
    </View>
  );
}

interface DiscTextProps extends ReportFaceProps {
  color: string;
  /** Shown on a second line, unless it is 0. */
  count: number;
}

/** The monogram, or the short name on a ring without labels. */
function DiscText({
  entry: { worker, shortName },
  node: { disc, label },
  color,
  count,
}: DiscTextProps): ReactElement {
  const nameFontSize = (disc.width - NAME_PADDING) / (shortName.length * CHARACTER_WIDTH_RATIO);
  const fontSize = label
    ? Math.round(disc.width * 0.33)
    : clamp(nameFontSize, NAME_FONT_SIZES.min, NAME_FONT_SIZES.max);
  return (
    <>
      <DialText weight="bold" fontSize={fontSize} lineHeight={Math.round(fontSize * 1.25)} color={color}>
        {label ? formatMonogram(worker) : shortName}
      </DialText>
      {count > 0 && (
        <DialText weight="medium" fontSize={10} lineHeight={11} color={color}>
          {formatCompactNumber(count)}
        </DialText>
      )}
    </>
  );
}

/** A report's disc, count and label, around the middle of the parent. */
export function ReportFace(props: ReportFaceProps): ReactElement {
  const { worker, bands, matches } = props.entry;
  const { disc } = props.node;
  const palette = usePalette();
  const isDimmed = matches?.count === 0;
  const isHighlighted = matches !== undefined && !isDimmed;
  const hasNotStarted = worker.employment === 'notStarted';
  const colors =
    bands || isDimmed
      ? { background: palette.inset, text: isDimmed ? palette.placeholder : palette.foreground }
      : pickPastel(worker.id);
  const count = matches?.count ?? worker.teamSize;
  // Under a lens, a badge would cover part of the halo.
  const badge = bands ? undefined : props.node.badge;
  const plainBorderColor = hasNotStarted ? palette.controlOff : `${colors.text}${RIM_ALPHA}`;

  return (
    <>
      <View
        className="items-center justify-center rounded-full"
        style={[
          getBoxStyle(disc),
          {
            backgroundColor: colors.background,
            borderWidth: bands?.length ? 0 : 2,
            borderStyle: hasNotStarted ? 'dashed' : 'solid',
            borderColor: isHighlighted ? palette.accent : plainBorderColor,
            boxShadow: isHighlighted ? `0 0 14px 1px ${palette.accent}` : undefined,
          },
        ]}
      >
        {bands && bands.length > 0 && <Halo bands={bands} size={disc.width} />}
        <DiscText {...props} color={colors.text} count={badge ? 0 : count} />
      </View>
      <ReportLabel {...props} />
      {badge && count > 0 && (
        <View className="items-center" style={getBoxStyle(badge)}>
          <View
            className="h-full min-w-7 justify-center rounded-full border border-page px-0.5"
            style={{ backgroundColor: isHighlighted ? palette.warning : palette.primary }}
          >
            <DialText weight="medium" fontSize={count < 1000 ? 11 : 10} lineHeight={16} color={palette.page}>
              {formatCompactNumber(count)}
            </DialText>
          </View>
        </View>
      )}
    </>
  );
}
