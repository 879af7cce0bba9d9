import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Pose } from '@/core/pose/clip';
import { projectSilhouette } from '@/core/pose/silhouette';
import { usePalette } from '@/theme/palette';

/** A flat drawing of `pose` that fills its parent. */
export const Silhouette = memo(function Silhouette({ pose }: { pose: Pose }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      {projectSilhouette(pose).map(({ d, strokeWidth, tone }, index) => (
        <Path
          key={index}
          d={d}
          fill="none"
          stroke={palette.silhouette[tone]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
