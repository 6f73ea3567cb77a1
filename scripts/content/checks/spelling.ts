import { listFiles, readTextFile } from "../content-files";
import type { Dictionaries } from "../dictionaries";
import type { Content } from "../read-content";
import { extractWords } from "../words";
import { getQuestionTexts, type Violation } from "./violation";

const MISSPELLINGS_FILE = "dictionaries/intentional-misspellings.txt";
const SPELLING_TOPIC_ID = "d-orthographe";

function readWordLists(files: string[]): Set<string> {
  return new Set(files.flatMap((file) => extractWords(readTextFile(file).toLowerCase())));
}

export function checkSpelling(content: Content, { french, english }: Dictionaries): Violation[] {
  const projectWords = readWordLists(
    listFiles("dictionaries", ".txt").filter((file) => file !== MISSPELLINGS_FILE),
  );
  const intentionalMisspellings = readWordLists([MISSPELLINGS_FILE]);

  function isAccepted(word: string, id: string): boolean {
    const isAcronym = word === word.toUpperCase();
    const isLocalProperNoun = id.startsWith("dep-") && /^\p{Lu}/u.test(word);
    return (
      isAcronym ||
      isLocalProperNoun ||
      projectWords.has(word.toLowerCase()) ||
      french.has(word) ||
      (id.startsWith("e-") && english.has(word)) ||
      (id.startsWith(SPELLING_TOPIC_ID) && intentionalMisspellings.has(word.toLowerCase()))
    );
  }

  const documents = [
    ...content.questions.map((question) => ({
      id: question.id,
      text: getQuestionTexts(question).join("\n"),
    })),
    ...content.lessons.map(({ topicId, bodyMd }) => ({ id: topicId, text: bodyMd })),
    ...content.passages.map(({ id, title, text }) => ({ id, text: `${title}\n${text}` })),
  ];
  return documents.flatMap(({ id, text }) =>
    [...new Set(extractWords(text))]
      .filter((word) => !isAccepted(word, id))
      .map((word) => ({ id, message: `unknown word "${word}"` })),
  );
}
