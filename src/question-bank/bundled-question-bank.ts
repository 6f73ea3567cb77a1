import { manifest } from "../../content/generated/manifest";
import { QuestionBank } from "./question-bank";

export const bundledQuestionBank = new QuestionBank(manifest);
