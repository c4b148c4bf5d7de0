import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, launchReferenceLesson } from '../support/screenDriver';

it('asks before the hardware back button leaves a lesson', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchReferenceLesson();
  const [[, handleBackPress]] = addEventListener.mock.calls;

  act(() => void handleBackPress());
  await advanceTime();

  expect(screen.getByText('途中でやめますか？')).toBeOnTheScreen();
});
