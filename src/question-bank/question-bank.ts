import {
  getSubjectTopics,
  getTopicId,
  isInScope,
  type Department,
  type ExamBlueprint,
  type ExamPaper,
  type Lesson,
  type Passage,
  type Question,
  type QuestionImage,
  type Scope,
  type SourceDocument,
  type Subject,
  type SubjectId,
  type Topic,
  type Track,
} from "@/domain/content";
import type { StatsByTopic, StudyProgress } from "@/domain/question-stats";

/** The only content that is read at launch. */
export interface Catalog {
  contentVersion: string;
  lawDate: string;
  /** Hash of all question ids. A change triggers the content upgrade. */
  revision: string;
  subjects: Subject[];
  departments: Department[];
  blueprints: ExamBlueprint[];
  sourceDocuments: SourceDocument[];
  topics: Topic[];
}

/** Loaders are keyed by topic id and evaluate their file on the first call. */
export interface ContentManifest {
  catalog: Catalog;
  loadQuestionIds(): string[];
  loadImages(): QuestionImage[];
  loadEnglishTexts(): string[];
  questionLoaders: Record<string, () => Question[]>;
  lessonLoaders: Record<string, () => Lesson>;
  passageLoaders: Record<string, () => Passage[]>;
}

function requireItem<Item>(item: Item | undefined, description: string): Item {
  if (item === undefined) throw new Error(`The question bank has no ${description}`);
  return item;
}

/** `find*` methods tolerate an unknown id; `get*` methods throw. */
export class QuestionBank {
  readonly catalog: Catalog;
  private questionIds: Set<string> | undefined;

  constructor(private readonly manifest: ContentManifest) {
    this.catalog = manifest.catalog;
  }

  listSubjects(track: Track): Subject[] {
    return this.catalog.subjects.filter(({ tracks }) => tracks.includes(track));
  }

  getSubject(subjectId: SubjectId, tracks: Track[]): Subject {
    const subject = this.catalog.subjects.find(
      (candidate) =>
        candidate.id === subjectId && candidate.tracks.some((track) => tracks.includes(track)),
    );
    return requireItem(subject, `subject "${subjectId}" for tracks "${tracks.join()}"`);
  }

  getBlueprint(track: Track): ExamBlueprint {
    const blueprint = this.catalog.blueprints.find((candidate) => candidate.track === track);
    return requireItem(blueprint, `blueprint for track "${track}"`);
  }

  /** The papers of the « passerelle »: those outside the common core. */
  listBridgePapers(track: Track): ExamPaper[] {
    return this.getBlueprint(track).subjects.filter(
      ({ subjectId }) => !this.getSubject(subjectId, [track]).isCommonCore,
    );
  }

  findDepartment(departmentCode: string | null): Department | undefined {
    return this.catalog.departments.find(({ code }) => code === departmentCode);
  }

  getSourceDocument(documentId: string): SourceDocument {
    const document = this.catalog.sourceDocuments.find(({ id }) => id === documentId);
    return requireItem(document, `source document "${documentId}"`);
  }

  listTopics(scope: Scope): Topic[] {
    return this.catalog.topics.filter((topic) => isInScope(topic, scope));
  }

  listSubjectTopics(scope: Scope, subjectId: SubjectId): Topic[] {
    return getSubjectTopics(subjectId, this.listTopics(scope));
  }

  buildStudyProgress(scope: Scope, statsByTopic: StatsByTopic): StudyProgress {
    return {
      blueprint: this.getBlueprint(scope.track),
      topics: this.listTopics(scope),
      statsByTopic,
    };
  }

  findTopic(topicId: string): Topic | undefined {
    return this.catalog.topics.find(({ id }) => id === topicId);
  }

  getTopic(topicId: string): Topic {
    return requireItem(this.findTopic(topicId), `topic "${topicId}"`);
  }

  listQuestions(topics: Topic[]): Question[] {
    return topics.flatMap(({ id }) => this.manifest.questionLoaders[id]?.() ?? []);
  }

  /** Reads the list of ids, not the question files. */
  hasQuestion(questionId: string): boolean {
    this.questionIds ??= new Set(this.manifest.loadQuestionIds());
    return this.questionIds.has(questionId);
  }

  findQuestions(questionIds: string[]): Question[] {
    return questionIds.flatMap((questionId) => this.findQuestion(questionId) ?? []);
  }

  findQuestion(questionId: string): Question | undefined {
    const questions = this.manifest.questionLoaders[getTopicId(questionId)]?.();
    return questions?.find(({ id }) => id === questionId);
  }

  getQuestion(questionId: string): Question {
    return requireItem(this.findQuestion(questionId), `question "${questionId}"`);
  }

  getLesson(topicId: string): Lesson {
    return requireItem(this.manifest.lessonLoaders[topicId]?.(), `lesson "${topicId}"`);
  }

  getPassage(passageId: string): Passage {
    const passages = this.manifest.passageLoaders[getTopicId(passageId)]?.();
    return requireItem(
      passages?.find(({ id }) => id === passageId),
      `passage "${passageId}"`,
    );
  }

  getImage(imageId: string): QuestionImage {
    const image = this.manifest.loadImages().find(({ id }) => id === imageId);
    return requireItem(image, `image "${imageId}"`);
  }

  isEnglishText(text: string): boolean {
    return this.manifest.loadEnglishTexts().includes(text);
  }
}
