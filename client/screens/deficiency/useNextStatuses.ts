import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import { nextStatusesFor } from '@shared/rules/lifecycle';
import type { Status } from '@shared/schema/deficiency';

export function useNextStatuses(from: Status): Status[] {
  const role = useAppSelector((state) => selectUser(state)?.role);
  return role ? nextStatusesFor(role, from) : [];
}
