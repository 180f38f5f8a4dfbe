import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Message, Profile, Quote } from '../../../api/generated';
import { isSameProfile } from '../../base/users/usersSlice';

type Profiles = Record<string, Profile>;

function findNewerProfile(content: Quote | null, profiles: Profiles): Profile | undefined {
  const author = content?.author;
  return author && !isSameProfile(author, profiles[author.id]) ? profiles[author.id] : undefined;
}

/** Memoized, so that a row renders again only when its own authors change. */
const replaceAuthors = weakMapMemoize(
  (message: Message, author?: Profile, quotedAuthor?: Profile): Message => ({
    ...message,
    author: author ?? message.author,
    quote: message.quote && { ...message.quote, author: quotedAuthor ?? message.quote.author },
  }),
);

/** Returns `message` with the current name and photo of its author and of the quoted one. */
export function resolveAuthors(message: Message, profiles: Profiles): Message {
  const author = findNewerProfile(message, profiles);
  const quotedAuthor = findNewerProfile(message.quote, profiles);
  return author || quotedAuthor ? replaceAuthors(message, author, quotedAuthor) : message;
}
