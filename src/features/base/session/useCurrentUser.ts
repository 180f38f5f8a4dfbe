import type { User } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';

/** For screens that are mounted only while signed in. */
export function useCurrentUser(): User {
  const user = useAppSelector(state => state.account.user);
  if (!user) {
    throw new Error('useCurrentUser was called while signed out');
  }
  return user;
}
