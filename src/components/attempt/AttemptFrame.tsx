import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/constants/spacing';
import type { PointSummary } from '@/content/types';

import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { WeakStarButton } from '../WeakStarButton';
import { LeaveGuard, type LeaveGuardProps } from './LeaveGuard';
import { RunProgressBar } from './RunProgressBar';

interface AttemptFrameProps {
  title: string;
  /** The point that the header's weak star toggles. */
  starredPoint?: PointSummary;
  /** Replaces the default progress bar. */
  progress?: ReactNode;
  leaveGuard?: LeaveGuardProps;
  children: ReactNode;
}

/** The header, progress and leave confirmation around an attempt in progress. */
export function AttemptFrame(props: AttemptFrameProps): ReactElement {
  const { title, starredPoint, progress, leaveGuard, children } = props;
  return (
    <Screen>
      {/* `padding` on Android too: an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <ScreenHeader
          title={title}
          action={starredPoint && <WeakStarButton point={starredPoint} />}
        />
        {progress ?? (
          <View style={styles.progress}>
            <RunProgressBar />
          </View>
        )}
        {children}
      </KeyboardAvoidingView>
      <LeaveGuard {...leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  progress: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
