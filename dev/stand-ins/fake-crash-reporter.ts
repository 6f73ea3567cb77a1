import type { CrashReport, CrashReporter } from "@/storage/crash-queue";

export class FakeCrashReporter implements CrashReporter {
  reports: CrashReport[] = [];

  recordReport(report: CrashReport): void {
    this.reports.push(report);
  }

  clearReports(): void {
    this.reports = [];
  }
}
