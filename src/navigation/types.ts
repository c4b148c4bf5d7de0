import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Review: undefined;
  Weak: undefined;
  Records: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `type: 'weak'` opens the lesson at Solve, as practice that leaves the schedule unchanged. */
  Lesson: { pointId: string; type?: 'weak' };
  PointReference: { pointId: string };
  ReviewSession: { pointId: string };
  Drill: { pointIds: string[] };
  QuestIntro: { questId: number };
  QuestSession: { questId: number };
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
