import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Circuit } from '@/core/program/program';
import { formatClock } from '@/core/text/formatClock';
import type { Timeline, TimelineGroup } from '@/core/workout/timeline';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/textStyles';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layoutStyles';

const VIEW_BOX = { width: 1000, height: 100 };
const BAR_GAP = 2;
const REST_BAR_OPACITY = 0.6;
const BAR_HEIGHTS = { work: 100, rest: 30 };
// The share of the chart's width that a group needs for its name, and for its number.
const MIN_NAME_SHARE = 0.2;
const MIN_NUMBER_SHARE = 0.07;
const TOTAL_TEXT_PROPS = {
  variant: 'captionStrong',
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
} as const;

interface TimelineChartProps {
  /** Null draws an empty chart, for a draft whose numbers are invalid. */
  timeline: Timeline | null;
  circuits: readonly Circuit[];
  height: number;
}

function buildBarPaths({ bars, playTimeSec }: Timeline) {
  const paths = { work: '', rest: '' };
  let x = 0;
  for (const { kind, durationSec } of bars) {
    const width = (VIEW_BOX.width * durationSec) / playTimeSec;
    const drawnWidth = Math.max(width - BAR_GAP, width / 2);
    paths[kind] +=
      `M${x.toFixed(1)} ${VIEW_BOX.height}v${-BAR_HEIGHTS[kind]}h${drawnWidth.toFixed(1)}V${VIEW_BOX.height}z`;
    x += width;
  }
  return paths;
}

function getGroupLabel(
  { firstCircuitIndex, circuitCount }: TimelineGroup,
  share: number,
  circuits: readonly Circuit[],
) {
  const number = firstCircuitIndex + 1;
  if (share < MIN_NUMBER_SHARE) return '';
  if (circuitCount > 1) return `${number}–${firstCircuitIndex + circuitCount}`;
  return (share >= MIN_NAME_SHARE && circuits[firstCircuitIndex]?.name) || String(number);
}

export function TimelineChart({ timeline, circuits, height }: TimelineChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatTotal = (total: 'workSec' | 'restSec' | 'playTimeSec') =>
    timeline ? formatClock(timeline[total]) : t('timeline.unknown');
  const totals = {
    work: formatTotal('workSec'),
    rest: formatTotal('restSec'),
    playTime: formatTotal('playTimeSec'),
  };
  const paths = timeline && buildBarPaths(timeline);

  return (
    <View accessible role="img" aria-label={t('timeline.summary', totals)} style={layout.tightColumn}>
      <View style={[styles.bars, { height }]}>
        {paths && (
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
            preserveAspectRatio="none"
          >
            <Path d={paths.work} fill={palette.text.accent} />
            <Path d={paths.rest} fill={palette.restFill} fillOpacity={REST_BAR_OPACITY} />
          </Svg>
        )}
      </View>
      {circuits.length > 1 && (
        <View style={styles.groups}>
          {timeline?.groups
            .filter((group) => group.durationSec > 0)
            .map((group) => {
              const share = group.durationSec / timeline.playTimeSec;
              return (
                <View key={group.firstCircuitIndex} style={[styles.group, { width: `${100 * share}%` }]}>
                  <AppText variant="caption" tone="faint" numberOfLines={1} maxFontSizeMultiplier={1}>
                    {getGroupLabel(group, share, circuits)}
                  </AppText>
                </View>
              );
            })}
        </View>
      )}
      <View style={styles.totals}>
        <AppText {...TOTAL_TEXT_PROPS} tone="accent">
          {t('timeline.work', totals)}
        </AppText>
        <AppText {...TOTAL_TEXT_PROPS} tone="rest" style={layout.grow}>
          {t('timeline.rest', totals)}
        </AppText>
        <View style={styles.playTime}>
          <AppText {...TOTAL_TEXT_PROPS}>{t('timeline.total')}</AppText>
          <AppText {...TOTAL_TEXT_PROPS} testID="timeline.play_time">
            {totals.playTime}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bars: { borderBottomWidth: 1, borderBottomColor: palette.fieldBorder },
  groups: { flexDirection: 'row', height: 20, marginTop: -SPACE.xs },
  group: {
    justifyContent: 'flex-end',
    paddingLeft: 2,
    borderLeftWidth: 1,
    borderLeftColor: palette.fieldBorder,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  playTime: { flexDirection: 'row', gap: SPACE.xs, marginLeft: 'auto' },
}));
