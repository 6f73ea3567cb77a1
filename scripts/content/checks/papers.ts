import { getPaperTopics, isInScope, type ExamPaper, type Question, type Scope, type Track } from "@/domain/content";
import { drawPaper } from "@/domain/paper-draw";
import { createSeededRandom } from "@/domain/random";

import type { Content } from "../read-content";
import type { Violation } from "./violation";

/** Number of consecutive mock exams that must share no question. */
const DISTINCT_EXAM_COUNTS: Record<Track, number> = { VTC: 20, TAXI: 15, VMDTR: 15 };
const DISTINCT_DEPARTMENT_PAPER_COUNT = 4;

function checkPoints(paper: ExamPaper, questions: Question[]): Violation[] {
  return questions.flatMap(({ id, type, points }) => {
    const expected = type === "MCQ" ? paper.multipleChoicePoints : paper.shortAnswerPoints;
    return points === expected ? [] : { id, message: `points is ${points}, expected ${expected}` };
  });
}

function checkConsecutiveDraws(paper: ExamPaper, questions: Question[], scope: Scope): Violation[] {
  const id = [scope.track, paper.subjectId, scope.departmentCode].join(" ").trim();
  const drawCount = scope.departmentCode ? DISTINCT_DEPARTMENT_PAPER_COUNT : DISTINCT_EXAM_COUNTS[scope.track];
  const random = createSeededRandom(id);
  const exposureTimes = new Map<string, number>();
  try {
    for (let drawNumber = 1; drawNumber <= drawCount; drawNumber += 1) {
      for (const question of drawPaper(paper, questions, exposureTimes, random)) {
        if (exposureTimes.has(question.id)) {
          return [{ id, message: `draw ${drawNumber} of ${drawCount} repeats ${question.id}` }];
        }
        exposureTimes.set(question.id, drawNumber);
      }
    }
  } catch (error) {
    return [{ id, message: String(error) }];
  }
  return [];
}

export function checkPapers({ blueprints, departments, topics, questions }: Content): Violation[] {
  function checkPaper(paper: ExamPaper, scope: Scope): Violation[] {
    const paperTopics = getPaperTopics(paper, topics).filter((topic) => isInScope(topic, scope));
    const topicIds = new Set(paperTopics.map(({ id }) => id));
    const pool = questions.filter(({ topicId }) => topicIds.has(topicId));
    return [...checkPoints(paper, pool), ...checkConsecutiveDraws(paper, pool, scope)];
  }

  return blueprints.flatMap(({ track, subjects }) =>
    subjects.flatMap((paper) => {
      const departmentCodes = paper.subjectId === "DEP" ? departments.map(({ code }) => code) : [null];
      return departmentCodes.flatMap((departmentCode) => checkPaper(paper, { track, departmentCode }));
    }),
  );
}
