import { z } from "zod";

import { getTopicId } from "@/domain/content";
import { hashString } from "@/domain/random";
import {
  bookmarkSchema,
  localFaresSchema,
  profileSchema,
  questionDrawSchema,
  questionStatSchema,
  sessionSchema,
  sessionSummarySchema,
  type Bookmark,
  type LocalFares,
  type Profile,
  type QuestionDraw,
  type QuestionStat,
  type Session,
  type SessionSummary,
} from "@/domain/records";

/** One storage key. Its value is a JSON array of records that each match `schema`. */
export interface Shard<Item> {
  name: string;
  schema: z.ZodType<Item>;
}

/** Records of one kind, split over several shards so that no value grows with the history. */
export interface Collection<Item> extends Shard<Item> {
  getPartition(record: Item): string;
}

export function getShard<Item>(collection: Collection<Item>, partition: string): Shard<Item> {
  return { name: `${collection.name}:${partition}`, schema: collection.schema };
}

export const PROFILE: Shard<Profile> = { name: "profile", schema: profileSchema };
export const LOCAL_FARES: Shard<LocalFares> = { name: "local-fares", schema: localFaresSchema };
export const CONTENT_REVISION: Shard<string> = { name: "content-revision", schema: z.string() };

/** Sessions that are in progress, or whose statistics or summary may not be written yet. */
export const ACTIVE_SESSION_IDS: Shard<string> = { name: "active-sessions", schema: z.string() };

export const SESSIONS: Collection<Session> = {
  name: "session",
  schema: sessionSchema,
  getPartition: ({ id }) => id,
};

export const HISTORY: Collection<SessionSummary> = {
  name: "history",
  schema: sessionSummarySchema,
  getPartition: ({ kind, track, startedAt }) =>
    `${kind}:${track}:${startedAt.slice(0, "yyyy-MM".length)}`,
};

export const STATS: Collection<QuestionStat> = {
  name: "stats",
  schema: questionStatSchema,
  getPartition: ({ questionId }) => getTopicId(questionId),
};

// Fixed partitions let launch find every bookmark, even one whose topic has left the bank.
export const HASH_PARTITIONS = Array.from({ length: 32 }, (_, index) => String(index));

export function getHashPartition({ questionId }: { questionId: string }): string {
  return String(hashString(questionId) % HASH_PARTITIONS.length);
}

export const BOOKMARKS: Collection<Bookmark> = {
  name: "bookmarks",
  schema: bookmarkSchema,
  getPartition: getHashPartition,
};

export const DRAWS: Collection<QuestionDraw> = {
  name: "draws",
  schema: questionDrawSchema,
  getPartition: getHashPartition,
};
