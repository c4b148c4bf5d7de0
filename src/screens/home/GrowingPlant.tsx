import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { Plant } from '@/components/art/Art';
import { PopIn } from '@/components/art/PopIn';
import type { GrowthStage } from '@/domain/growthStage';

/** Holds a stage change back until Home is visible again, then animates it. */
export function GrowingPlant({ stage }: { stage: GrowthStage }): ReactElement {
  const [initialStage] = useState(stage);
  const [shownStage, setShownStage] = useState(stage);
  useFocusEffect(useCallback(() => setShownStage(stage), [stage]));
  return (
    <PopIn key={shownStage} isEnabled={shownStage !== initialStage}>
      <Plant stage={shownStage} size={68} />
    </PopIn>
  );
}
