import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { StackRoutes } from "@/lib/navigation";
import { useStoreState } from "@/store/use-store";
import { useColors } from "@/theme";

import { AboutScreen } from "../screens/AboutScreen";
import { AnswerReviewScreen } from "../screens/AnswerReviewScreen";
import { BackupScreen } from "../screens/BackupScreen";
import { DepartmentPickerScreen } from "../screens/DepartmentPickerScreen";
import { ExamReviewScreen } from "../screens/ExamReviewScreen";
import { FareDrillScreen } from "../screens/FareDrillScreen";
import { LessonScreen } from "../screens/LessonScreen";
import { LessonSubjectsScreen } from "../screens/LessonSubjectsScreen";
import { LessonTopicsScreen } from "../screens/LessonTopicsScreen";
import { LocalFaresScreen } from "../screens/LocalFaresScreen";
import { MockExamIntroScreen } from "../screens/MockExamIntroScreen";
import { PracticeSetupScreen } from "../screens/PracticeSetupScreen";
import { QuestionDetailScreen } from "../screens/QuestionDetailScreen";
import { ScoreEstimateScreen } from "../screens/ScoreEstimateScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { SessionScreen } from "../screens/SessionScreen";
import { TrackChoiceScreen } from "../screens/TrackChoiceScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootNavigator = memo(function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const hasProfile = useStoreState(({ profile }) => profile !== null);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {hasProfile ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
            <Stack.Screen name="MockExamIntro" component={MockExamIntroScreen} />
            <Stack.Screen
              name="Session"
              component={SessionScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="ExamReview" component={ExamReviewScreen} />
            <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
            <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
            <Stack.Screen name="LessonSubjects" component={LessonSubjectsScreen} />
            <Stack.Screen name="LessonTopics" component={LessonTopicsScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="ScoreEstimate" component={ScoreEstimateScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="LocalFares" component={LocalFaresScreen} />
            <Stack.Screen name="FareDrill" component={FareDrillScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="TrackChoice" component={TrackChoiceScreen} />
          </Stack.Group>
        )}
        {/* Changing the key closes these screens when they complete the onboarding. */}
        <Stack.Group navigationKey={hasProfile ? "main" : "onboarding"}>
          <Stack.Screen name="DepartmentPicker" component={DepartmentPickerScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
