import { selectFinding, selectRowOfBay } from '@/store/finding';
import type { FindingKey } from '@/store/highPrompt';
import { useAppSelector } from '@/store/hooks';
import type { Finding } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

/** A finding with its row, or null when the device does not hold it. */
export function useFinding(key: FindingKey | null): { finding: Finding; row: RackRow } | null {
  const finding = useAppSelector((state) => key && selectFinding(state, key));
  const row = useAppSelector((state) => finding && selectRowOfBay(state, finding));
  return finding && row ? { finding, row } : null;
}
