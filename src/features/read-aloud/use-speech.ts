import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import type { SpeechLanguage, SpeechSegment } from "@/domain/speech-segments";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useServices } from "@/lib/services";

const VOICE_ADJECTIVES: Record<SpeechLanguage, string> = { fr: "française", en: "anglaise" };

interface SpeechControls {
  isSpeaking: boolean;
  errorMessage: string | null;
  startSpeaking(segments: SpeechSegment[]): Promise<void>;
  stopSpeaking(): void;
  dismissError(): void;
}

/** Speech stops when `contentKey` changes, the screen loses focus or the app changes state. */
export function useSpeech(contentKey: string): SpeechControls {
  const { speech } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const activeSegmentsRef = useRef<SpeechSegment[] | null>(null);

  const stopSpeaking = useCallback(() => {
    if (!activeSegmentsRef.current) return;
    activeSegmentsRef.current = null;
    speech.stopSpeaking();
    setIsSpeaking(false);
  }, [speech]);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));
  useEffect(() => stopSpeaking, [stopSpeaking, contentKey]);
  useAppStateChange(stopSpeaking);

  async function speakSegments(segments: SpeechSegment[]): Promise<void> {
    for (const language of new Set(segments.map((segment) => segment.language))) {
      if (await speech.hasVoice(language)) continue;
      setErrorMessage(
        `Aucune voix ${VOICE_ADJECTIVES[language]} n’est installée. Ajoutez-en une dans les réglages d’accessibilité de votre téléphone.`,
      );
      return;
    }
    for (const segment of segments) {
      if (activeSegmentsRef.current === segments) await speech.speakSegment(segment);
    }
  }

  async function startSpeaking(segments: SpeechSegment[]): Promise<void> {
    activeSegmentsRef.current = segments;
    setIsSpeaking(true);
    await speakSegments(segments).catch(() =>
      setErrorMessage(
        "La voix de votre téléphone ne répond pas. Relancez l’application, puis réessayez.",
      ),
    );
    if (activeSegmentsRef.current === segments) stopSpeaking();
  }

  return {
    isSpeaking,
    errorMessage,
    startSpeaking,
    stopSpeaking,
    dismissError: () => setErrorMessage(null),
  };
}
