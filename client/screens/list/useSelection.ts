import { useState } from 'react';

import type { Listing } from './useListing';

/**
 * The finding beside the list. Only a tap or a change of filter replaces it, so neither a sync
 * nor its own repair puts another finding's buttons under the user's finger.
 */
export function useSelection({
  view,
  matches,
}: Listing): [string | undefined, (id: string) => void] {
  const [selectedId, select] = useState<string>();
  const [selectedIn, setSelectedIn] = useState(view);

  const isKept =
    selectedId !== undefined &&
    (selectedIn === view || matches.some(({ id }) => id === selectedId));
  const shownId = isKept ? selectedId : matches[0]?.id;
  if (selectedIn !== view) setSelectedIn(view);
  if (shownId !== selectedId) select(shownId);
  return [shownId, select];
}
