import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { SubjectId } from "@/domain/content";
import type { PracticeFilter } from "@/domain/practice-selection";

export type TabRoutes = {
  Home: undefined;
  Progress: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  TrackChoice: undefined;
  DepartmentPicker: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  PracticeSetup: { subjectId?: SubjectId; filter?: Partial<PracticeFilter> };
  /** A practice session or a mock exam, in progress or ended. */
  Session: { sessionId: string };
  ExamReview: { sessionId: string };
  AnswerReview: { sessionId: string; questionIds: string[]; initialIndex: number };
  MockExamIntro: undefined;
  QuestionDetail: { questionId: string };
  LessonSubjects: undefined;
  LessonTopics: { subjectId: SubjectId };
  Lesson: { topicId: string; isFromCorrection?: boolean };
  ScoreEstimate: undefined;
  Search: undefined;
  LocalFares: { departmentCode: string };
  FareDrill: { departmentCode: string };
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
