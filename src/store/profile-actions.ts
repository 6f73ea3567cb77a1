import { toTimestamp, type CalendarDay } from "@/domain/calendar";
import type { Scope } from "@/domain/content";
import type { LocalFares } from "@/domain/records";
import { abandonSession } from "@/domain/sessions";

import type { ActionContext } from "./action-context";
import type { ExamClock } from "./exam-clock";

export function createProfileActions(context: ActionContext, examClock: ExamClock) {
  const { crashReporter, getNow } = context.services;

  return {
    /** Creates the profile during onboarding. A change of track abandons the exam in progress. */
    setScope({ track, departmentCode }: Scope): void {
      const { profile } = context.state;
      if (profile && profile.track !== track) examClock.applyTransition(abandonSession);
      context.commitProfile({
        onboardedAt: toTimestamp(getNow()),
        crashReportsConsent: false,
        examDay: null,
        dailyReviewDays: {},
        ...profile,
        track,
        departmentCode,
      });
    },

    setExamDay(examDay: CalendarDay | null): void {
      context.commitProfile({ ...context.profile, examDay });
    },

    setCrashReportsConsent(crashReportsConsent: boolean): void {
      context.commitProfile({ ...context.profile, crashReportsConsent });
      if (!crashReportsConsent) crashReporter.clearReports();
    },

    saveLocalFares(fares: LocalFares): void {
      const otherFares = context.state.localFares.filter(
        ({ departmentCode }) => departmentCode !== fares.departmentCode,
      );
      context.setState({ localFares: [...otherFares, fares] });
      context.repository.saveLocalFares(fares);
    },
  };
}
