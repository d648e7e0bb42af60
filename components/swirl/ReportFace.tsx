import { memo, type ReactElement } from 'react';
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

interface ReportFaceProps {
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
          <DialText fontSize={12} lineHeight={17} color={color}>
            {formatFullName(worker)}
          </DialText>
          <DialText fontSize={11} lineHeight={15} color={palette.placeholder}>
            {describeRole(worker, centerOrgUnitId)}
          </DialText>
        </>
      ) : (
        nameLines.map((line, index) => (
          <DialText
            key={index}
            fontSize={line.length > 8 ? 10 : 11}
            lineHeight={LABEL_LINE_HEIGHT}
            color={color}
          >
            {line}
          </DialText>
        ))
      )}
    </View>
  );
}

/** A report's disc, count and label, around the middle of the parent. */
export const ReportFace = memo(function ReportFace(props: ReportFaceProps): ReactElement {
  const { worker, bands, matches } = props.entry;
  const { disc, badge } = props.node;
  const palette = usePalette();
  const isDimmed = matches?.count === 0;
  const isHighlighted = matches !== undefined && !isDimmed;
  const hasNotStarted = worker.employment === 'notStarted';
  const colors =
    bands || isDimmed
      ? { background: palette.inset, text: isDimmed ? palette.placeholder : palette.foreground }
      : pickPastel(worker.id);
  // Under a lens, a count would cover part of the halo.
  const count = bands ? 0 : (matches?.count ?? worker.teamSize);
  const hasInnerCount = count > 0 && !badge;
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
        <DialText
          weight="bold"
          fontSize={Math.round(disc.width * 0.33)}
          lineHeight={hasInnerCount ? 17 : undefined}
          color={colors.text}
        >
          {formatMonogram(worker)}
        </DialText>
        {hasInnerCount && (
          <DialText weight="medium" fontSize={10} lineHeight={11} color={colors.text}>
            {formatCompactNumber(count)}
          </DialText>
        )}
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
});
