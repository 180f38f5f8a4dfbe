import { boolean, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';

export const tier = pgEnum('tier', ['free', 'pro', 'premium']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Empty until the first-run screen has been completed. */
    displayName: text().notNull().default(''),
    /** For search. The repository derives it from `displayName`. */
    foldedName: text().notNull().default(''),
    /** Newest first. Account deletion erases them from mentions, and nothing else reads them. */
    formerNames: text().array().notNull().default([]),
    avatarUrl: text(),
    /** The last change of `displayName` or `avatarUrl`. */
    profileChangedAt: timestamptz(),
    tier: tier().notNull().default('free'),
    /** A plan that the operator granted. `tier` is the higher of it and the store subscriptions. */
    grantedTier: tier(),
    grantExpiresAt: timestamptz(),
    suspendedAt: timestamptz(),
    timeZone: text().notNull().default('UTC'),
    airtimeTodayMs: integer().notNull().default(0),
    airtimeDate: date(),
    airtimeResetsAt: timestamptz(),
    pttToken: text().unique('users_ptt_token_unique'),
    pushToken: text().unique('users_push_token_unique'),
    /** The public key of the phone on which the account is signed in. */
    identityKey: text(),
    /** Whether the user's speech and text may go to an AI endpoint. Null until they have answered. */
    aiConsent: boolean(),
    /** The `AI_PROVIDER_NAME` that `aiConsent` was given for. */
    aiConsentProviderName: text(),
    aiConsentChangedAt: timestamptz(),
    termsVersion: text(),
    termsAcceptedAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('users_name_index').using('gin', table.foldedName.op('gin_trgm_ops')),
    index('users_profile_change_index').on(table.profileChangedAt),
  ],
);

export type UserRow = typeof users.$inferSelect;
