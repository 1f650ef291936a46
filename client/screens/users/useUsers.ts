import { useEffect, useState } from 'react';

import { problemOf } from '@/store/command';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';
import { loadUsers } from '@/store/users';
import type { Problem } from '@/types/engine';
import type { User } from '@shared/schema/accounts';

interface Users {
  /** Undefined until the server has listed them. */
  users?: User[];
  failure?: Problem;
  reload(): void;
  /** Shows a user whom the server has just saved. */
  put(user: User): void;
}

/** The organization's users, loaded again whenever the connection returns. */
export function useUsers(): Users {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [users, setUsers] = useState<User[]>();
  const [failure, setFailure] = useState<Problem>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadUsers()).then(
      (loaded) => isCurrent && setUsers(loaded),
      (error: unknown) => isCurrent && setFailure(problemOf(error)),
    );
    return () => {
      isCurrent = false;
      setFailure(undefined);
    };
  }, [dispatch, isOffline, attempt]);

  return {
    users,
    failure,
    reload: () => setAttempt(attempt + 1),
    put: (saved) =>
      setUsers((before = []) =>
        before.some(({ id }) => id === saved.id)
          ? before.map((user) => (user.id === saved.id ? saved : user))
          : [saved, ...before],
      ),
  };
}
