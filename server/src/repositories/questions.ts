import { and, eq, inArray, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { type QuestionRow, questions, questionUpvotes } from '../db/tables/questions.js';
import { users } from '../db/tables/users.js';
import type { QuestionSort, QuestionSortKey, SharedQuestion } from '../schemas/questions.js';
import type { Profile } from '../schemas/users.js';
import { profileColumns } from './users.js';

const votesOrder = sql`${questions.answered}, -${questions.upvoteCount}, ${questions.createdAt}, ${questions.id}`;

const SORT_CLAUSES = {
  votes: {
    order: votesOrder,
    isAfter: (key: QuestionSortKey) =>
      sql`(${votesOrder}) > (${key.answered}, ${-key.upvoteCount}, ${key.createdAt}, ${key.id})`,
  },
  newest: {
    order: sql`${questions.createdAt} desc, ${questions.id} desc`,
    isAfter: (key: QuestionSortKey) =>
      sql`(${questions.createdAt}, ${questions.id}) < (${key.createdAt}, ${key.id})`,
  },
};

function selectQuestions(db: Database) {
  return db
    .select({ question: questions, author: profileColumns })
    .from(questions)
    .innerJoin(users, eq(users.id, questions.authorId));
}

function toSharedQuestion(row: { question: QuestionRow; author: Profile }): SharedQuestion {
  return { ...row.question, author: row.author, createdAt: row.question.createdAt.toISOString() };
}

export function insertQuestion(
  db: Database,
  question: typeof questions.$inferInsert,
): Promise<QuestionRow> {
  return db.insert(questions).values(question).returning().then(getOnlyRow);
}

export async function findQuestions(
  db: Database,
  roomId: string,
  questionIds: string[],
): Promise<SharedQuestion[]> {
  const rows = await selectQuestions(db).where(
    and(eq(questions.roomId, roomId), inArray(questions.id, questionIds)),
  );
  return rows.map(toSharedQuestion);
}

interface QuestionFilter {
  roomId: string;
  sort: QuestionSort;
  after: QuestionSortKey | undefined;
  limit: number;
}

export async function listQuestions(
  db: Database,
  { roomId, sort, after, limit }: QuestionFilter,
): Promise<SharedQuestion[]> {
  const { order, isAfter } = SORT_CLAUSES[sort];
  const rows = await selectQuestions(db)
    .where(and(eq(questions.roomId, roomId), after && isAfter(after)))
    .orderBy(order)
    .limit(limit);
  return rows.map(toSharedQuestion);
}

export async function setAnswered(
  db: Database,
  questionId: string,
  answered: boolean,
): Promise<void> {
  await db.update(questions).set({ answered }).where(eq(questions.id, questionId));
}

export async function deleteQuestion(db: Database, questionId: string): Promise<void> {
  await db.delete(questions).where(eq(questions.id, questionId));
}

/**
 * Adds or withdraws an upvote, and changes `upvoteCount` only if that changed a row. It is one
 * statement, so that a popular question's row is never locked across a round trip.
 */
export async function setUpvote(
  db: Database,
  questionId: string,
  userId: string,
  upvoted: boolean,
): Promise<void> {
  const change = upvoted
    ? sql`insert into ${questionUpvotes} (question_id, user_id)
          select id, ${userId} from ${questions} where id = ${questionId} for key share
          on conflict do nothing`
    : sql`delete from ${questionUpvotes} where question_id = ${questionId} and user_id = ${userId}`;
  await db.execute(sql`
    with changed as (${change} returning question_id)
    update ${questions} set upvote_count = upvote_count + ${upvoted ? 1 : -1}
    where id in (select question_id from changed)`);
}

export async function listUpvotedIds(
  db: Database,
  roomId: string,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: questions.id })
    .from(questionUpvotes)
    .innerJoin(questions, eq(questions.id, questionUpvotes.questionId))
    .where(and(eq(questionUpvotes.userId, userId), eq(questions.roomId, roomId)));
  return rows.map(row => row.id);
}
