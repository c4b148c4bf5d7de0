import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { GrowthStage } from '@/domain/growthStage';
import { useTheme } from '@/hooks/useTheme';

import { getMascotSvg, type MascotPose } from './mascotSvg';
import { getPlantSvg } from './plantSvg';
import { getTrophySilhouetteSvg, TROPHY_SVG } from './trophySvg';

/** Reserves its space at once and draws in a later render, so that art never delays text. */
const Drawing = memo(function Drawing({ svg, size }: { svg: string; size: number }): ReactElement {
  const deferredSvg = useDeferredValue(svg, '');
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {deferredSvg !== '' && <SvgXml xml={deferredSvg} width={size} height={size} />}
    </View>
  );
});

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactElement {
  return <Drawing svg={getMascotSvg(pose)} size={size} />;
}

export function Plant({ stage, size }: { stage: GrowthStage; size: number }): ReactElement {
  return <Drawing svg={getPlantSvg(stage)} size={size} />;
}

export function Trophy({ isColored, size }: { isColored: boolean; size: number }): ReactElement {
  const { colors } = useTheme();
  const svg = isColored ? TROPHY_SVG : getTrophySilhouetteSvg(colors.border, colors.surface);
  return <Drawing svg={svg} size={size} />;
}
