import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import type { SpeechLanguage } from "@/domain/speech-segments";
import type { Speech } from "@/lib/services";

// expo-speech passes the tag to Android's Locale(language) constructor, which takes no region.
const LANGUAGE_TAGS: Record<SpeechLanguage, string> =
  Platform.OS === "android" ? { fr: "fr", en: "en" } : { fr: "fr-FR", en: "en-GB" };

export const deviceSpeech: Speech = {
  async hasVoice(language) {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.startsWith(language));
  },

  speakSegment({ text, language }) {
    return new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        language: LANGUAGE_TAGS[language],
        // The app's own audio session is muted by the iPhone's silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  },

  stopSpeaking() {
    void ExpoSpeech.stop();
  },
};
