import { useState, type ReactElement } from 'react';

import { AttemptFrame } from '@/components/attempt/AttemptFrame';
import { QuestionRunner } from '@/components/questionRunner/QuestionRunner';
import { loadLesson } from '@/content/course';
import type { PointSummary } from '@/content/types';
import { isStudied } from '@/domain/reviewSchedule';
import { useAttemptStore } from '@/hooks/useAttempt';
import { useProgress } from '@/hooks/useStores';

import { ListenStep } from './ListenStep';
import { ReadStep } from './ReadStep';
import { LESSON_STEPS, StepBar, type LessonStep } from './StepBar';

interface LessonStepsProps {
  point: PointSummary;
  initialStep: LessonStep;
}

export function LessonSteps({ point, initialStep }: LessonStepsProps): ReactElement {
  const attemptStore = useAttemptStore();
  const lesson = loadLesson(point.id);
  const [step, setStep] = useState(initialStep);
  const [furthestIndex, setFurthestIndex] = useState(LESSON_STEPS.indexOf(initialStep));
  const wasStudied = useProgress((state) => isStudied(state.progressByPointId[point.id]));
  // Rereading a studied point has nothing in progress to lose.
  const isOnlyRereading = wasStudied && furthestIndex === 0;

  function openStep(nextStep: LessonStep): void {
    attemptStore.getState().saveCheckpoint();
    setStep(nextStep);
    setFurthestIndex(Math.max(furthestIndex, LESSON_STEPS.indexOf(nextStep)));
  }

  return (
    <AttemptFrame
      title={point.title}
      starredPoint={point}
      leaveGuard={{ isEnabled: !isOnlyRereading }}
      progress={<StepBar currentStep={step} furthestIndex={furthestIndex} onSelect={openStep} />}
    >
      {step === 'read' && <ReadStep lesson={lesson} onNext={() => openStep('listen')} />}
      {step === 'listen' && <ListenStep lesson={lesson} onNext={() => openStep('solve')} />}
      {step === 'solve' && <QuestionRunner />}
    </AttemptFrame>
  );
}
