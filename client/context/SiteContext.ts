import { createContext, useContext } from 'react';

export const SiteContext = createContext<string | null>(null);

/** The open site. Its records are in the store for as long as the caller is mounted. */
export function useSiteId(): string {
  const siteId = useContext(SiteContext);
  if (siteId === null) throw new Error('This screen needs a route with a siteId.');
  return siteId;
}
