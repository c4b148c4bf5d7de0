import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  /** Growing segments make Yoga stretch the whole control, so only a full-width one has them. */
  isFullWidth?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getValueLabel,
  isFullWidth = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFullWidth && styles.wrappingTrack]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={getValueLabel(value)}
            onPress={() => onChange(value)}
            style={[styles.segment, isFullWidth && styles.growingSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text preset="secondaryBold" color={isSelected ? 'primaryText' : 'textSecondary'}>
                {getValueLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    backgroundColor: colors.border,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { padding: 4 },
  growingSegment: { flexGrow: 1 },
  thumb: {
    minWidth: 48,
    minHeight: 36,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: 'transparent',
  },
  selectedThumb: { backgroundColor: colors.surface },
}));
