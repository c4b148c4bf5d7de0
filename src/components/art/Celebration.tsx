import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { CONFETTI_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/hooks/useTheme';
import { useTimedValue } from '@/hooks/useTimedValue';

import { Mascot } from './Art';
import { PopIn } from './PopIn';

const PIECE_COUNT = 14;
const GLOW_SIZE = 280;

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = ((index + 0.5) / PIECE_COUNT) * 2 * Math.PI;
  const radius = 92 + (index % 3) * 11;
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * radius * 1.2 * progress.get() },
      { translateY: Math.sin(angle) * radius * 0.95 * progress.get() },
      { rotate: `${index * 47 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, flightStyle]} />;
}

/** Presents a newly won prize with a glow, a burst of confetti and the cheering mascot. */
export function Celebration({ children }: { children: ReactNode }): ReactElement {
  const { gold } = useTheme().colors;
  const progress = useTimedValue(1, DURATION_MS.long, 0);
  return (
    <View testID="celebration" style={styles.container}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE} viewBox="0 0 2 2" style={styles.glow}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0.3" stopColor={gold} stopOpacity={0.35} />
            <Stop offset="1" stopColor={gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill="url(#glow)" />
      </Svg>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <PopIn>{children}</PopIn>
      <View style={styles.mascot}>
        <Mascot pose="success" size={96} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 288, height: 232, alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 3 },
  mascot: { position: 'absolute', right: 0, bottom: 0 },
});
