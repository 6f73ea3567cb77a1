import { memo, use, useEffect } from "react";

import { AppText } from "@/components/AppText";
import { ScrollAreaContext } from "@/components/ScrollArea";
import type { Question } from "@/domain/content";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/lib/services";

import { PassageCard } from "./PassageCard";
import { SignImage } from "./SignImage";

interface QuestionPromptProps {
  question: Question;
  isPassageExpanded?: boolean;
}

export const QuestionPrompt = memo(function QuestionPrompt({
  question,
  isPassageExpanded = false,
}: QuestionPromptProps) {
  const { questionBank } = useServices();
  const { passageId, imageId, stem } = question;
  const { scrollToTop } = use(ScrollAreaContext);
  useEffect(scrollToTop, [scrollToTop, question.id]);
  // The screen reader's focus stays on the footer button when the question changes.
  useAnnouncement(stem);
  return (
    <>
      {passageId !== null && (
        <PassageCard
          key={question.id}
          passage={questionBank.getPassage(passageId)}
          isInitiallyExpanded={isPassageExpanded}
        />
      )}
      {imageId !== null && <SignImage image={questionBank.getImage(imageId)} />}
      <AppText role="heading" variant="stem">
        {stem}
      </AppText>
    </>
  );
});
