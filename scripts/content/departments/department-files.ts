import path from "node:path";

import { formatJson, listFiles, readJsonFile, type GeneratedFile } from "../content-files";
import { questionSchema } from "../schemas";
import {
  defineNeighbourQuestions,
  definePrefectureQuestions,
  defineSubPrefectureQuestions,
} from "./administrative-questions";
import { departmentFactsSchema } from "./department-facts";
import { buildDepartmentLesson } from "./department-lesson";
import { defineDirectionQuestions, defineRoadQuestions, defineSiteQuestions } from "./location-questions";
import { buildQuestion, isGeneratedQuestion } from "./question-builders";

export function listDepartmentCodes(): string[] {
  return listFiles("department-facts", ".json").map((file) => path.basename(file, ".json"));
}

/** Rebuilds the lesson and the generated questions. Individually written questions are kept. */
export function generateDepartmentFiles(departmentCode: string): GeneratedFile[] {
  const facts = readJsonFile(`department-facts/${departmentCode}.json`, departmentFactsSchema);
  const questionFile = `questions/dep/dep-${departmentCode}.json`;
  const writtenQuestions = readJsonFile(questionFile, questionSchema.array()).filter(
    (question) => !isGeneratedQuestion(question),
  );
  const generatedQuestions = [
    ...definePrefectureQuestions(facts),
    ...defineSubPrefectureQuestions(facts),
    ...defineNeighbourQuestions(facts),
    ...defineDirectionQuestions(facts),
    ...defineRoadQuestions(facts),
    ...defineSiteQuestions(facts),
  ].map((definition) => buildQuestion(departmentCode, definition));
  return [
    { file: questionFile, text: formatJson([...writtenQuestions, ...generatedQuestions]) },
    { file: `lessons/dep-${departmentCode}.json`, text: formatJson(buildDepartmentLesson(facts)) },
  ];
}
