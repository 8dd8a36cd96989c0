import { useState } from 'react';
import type { Page } from '../types/views';

export const FIRST_PAGE_SIZE = 30;

export interface Paging {
  limit: number;
  /** Asks for more if `page` is the whole of what was last asked for, and there is more. */
  extend(page: Page<unknown> | undefined): void;
}

/** How many rows a list reads. It starts over when `listKey` changes. */
export function usePaging(listKey = ''): Paging {
  const [extended, setExtended] = useState({ listKey, limit: FIRST_PAGE_SIZE });
  const limit = extended.listKey === listKey ? extended.limit : FIRST_PAGE_SIZE;
  return {
    limit,
    extend(page) {
      if (page?.hasMore && page.items.length >= limit) {
        // Each read starts from the top, so doubling keeps the total work linear.
        setExtended({ listKey, limit: limit * 2 });
      }
    },
  };
}
