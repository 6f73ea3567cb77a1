import { createContext, type ComponentType } from "react";

import type { CalendarDay } from "@/domain/calendar";
import type { RandomSource } from "@/domain/random";
import type { SpeechLanguage, SpeechSegment } from "@/domain/speech-segments";
import type { QuestionBank } from "@/question-bank/question-bank";
import type { PickedFile } from "@/storage/backup-file";
import type { CrashReporter } from "@/storage/crash-queue";
import type { Storage } from "@/storage/storage";

import { useRequiredContext } from "./use-required-context";

export interface Speech {
  hasVoice(language: SpeechLanguage): Promise<boolean>;
  /** Resolves when the segment ends or is stopped. Rejects when the engine fails. */
  speakSegment(segment: SpeechSegment): Promise<void>;
  stopSpeaking(): void;
}

export interface Haptics {
  signalSelection(): void;
  signalVerdict(isSuccess: boolean): void;
}

export interface BackupFiles {
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the candidate cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DatePickerProps {
  initialDay: CalendarDay;
  minimumDay: CalendarDay;
  onSelect(day: CalendarDay): void;
  onCancel(): void;
}

export interface StoreServices {
  storage: Storage;
  questionBank: QuestionBank;
  crashReporter: CrashReporter;
  random: RandomSource;
  /** Epoch milliseconds from the device clock, which the candidate can change. */
  getNow(): number;
  createId(): string;
}

/** Everything that the app takes from the device. An entry point hands it to `App`. */
export interface Services extends StoreServices {
  speech: Speech;
  haptics: Haptics;
  backupFiles: BackupFiles;
  DatePicker: ComponentType<DatePickerProps>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
