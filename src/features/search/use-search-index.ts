import { useEffect, useState } from "react";

import { listExpectedAnswers, type Question, type Topic } from "@/domain/content";
import { createSearchEntry, type SearchEntry } from "@/domain/content-search";
import { useServices } from "@/lib/services";
import { useProfile } from "@/store/use-store";

const TOPICS_PER_BATCH = 6;

interface SearchIndex {
  lessons: SearchEntry<Topic>[];
  questions: SearchEntry<Question>[];
}

/** Indexes the current track in short batches, so that typing stays responsive. Null until done. */
export function useSearchIndex(): SearchIndex | null {
  const { questionBank } = useServices();
  const profile = useProfile();
  const [completeIndex, setCompleteIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    const remainingTopics = questionBank.listTopics(profile);
    const index: SearchIndex = { lessons: [], questions: [] };
    const intervalId = setInterval(() => {
      const topics = remainingTopics.splice(0, TOPICS_PER_BATCH);
      for (const topic of topics) {
        index.lessons.push(
          createSearchEntry(topic, topic.title, questionBank.getLesson(topic.id).bodyMd),
        );
      }
      for (const question of questionBank.listQuestions(topics)) {
        const body = [...listExpectedAnswers(question), question.explanationMd].join(" ");
        index.questions.push(createSearchEntry(question, question.stem, body));
      }
      if (remainingTopics.length > 0) return;
      clearInterval(intervalId);
      setCompleteIndex(index);
    }, 0);
    return () => clearInterval(intervalId);
  }, [questionBank, profile]);

  return completeIndex;
}
