import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { getOptionLetter, shuffleOptions } from "@/domain/answers";
import { toggleItem } from "@/domain/arrays";
import type { Question } from "@/domain/content";
import { useIsTextLarge } from "@/hooks/use-screen-size";
import { useServices } from "@/lib/services";
import { layout } from "@/theme";

import { OptionCard, type OptionState } from "./OptionCard";

interface OptionListProps {
  question: Question;
  /** Determines the order of the options. */
  sessionId: string;
  selectedOptionIds: string[];
  /** Without it, the list is read-only and shows the correction. */
  onChange?(selectedOptionIds: string[]): void;
}

export function OptionList({ question, sessionId, selectedOptionIds, onChange }: OptionListProps) {
  const { haptics } = useServices();
  const isTextLarge = useIsTextLarge();

  function getState(optionId: string): OptionState {
    const isSelected = selectedOptionIds.includes(optionId);
    if (onChange) return isSelected ? "SELECTED" : "UNSELECTED";
    if (question.correctOptionIds.includes(optionId))
      return isSelected ? "CORRECT" : "UNSELECTED_CORRECT";
    return isSelected ? "INCORRECT" : "NEUTRAL";
  }

  function toggleOption(optionId: string): void {
    haptics.signalSelection();
    onChange?.(toggleItem(selectedOptionIds, optionId));
  }

  return (
    <View style={layout.tightColumn}>
      <AppText variant="caption">Une ou plusieurs réponses</AppText>
      {shuffleOptions(question, sessionId).map(({ id, text }, index) => (
        <OptionCard
          key={getOptionLetter(index)}
          letter={isTextLarge ? null : getOptionLetter(index)}
          text={text}
          state={getState(id)}
          onPress={onChange && (() => toggleOption(id))}
        />
      ))}
    </View>
  );
}
