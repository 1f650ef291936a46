import type { SiteCard } from '@shared/schema/sync';

import { jsonEntry, readJson } from './batches';
import type { Partition } from './partition';
import type { Write } from './write';

const CARDS = 'cards';

export interface SiteListing {
  cards: SiteCard[];
  listedAt: number;
}

/** The server's last list of the user's sites. */
export class CardStore {
  private constructor(public listing: SiteListing | null) {}

  static async open({ store }: Partition): Promise<CardStore> {
    return new CardStore(await readJson(store, CARDS));
  }

  remove(siteId: string): Write {
    const { listing } = this;
    return this.set(
      listing && { ...listing, cards: listing.cards.filter(({ id }) => id !== siteId) },
    );
  }

  set(listing: SiteListing | null): Write {
    return {
      entries: [jsonEntry(CARDS, listing)],
      onStored: () => {
        this.listing = listing;
      },
    };
  }
}
