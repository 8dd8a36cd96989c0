import type { ReactElement } from 'react';
import type { Paging } from '../../hooks/usePaging';
import type { Loadable } from '../../types/loadable';
import type { Page } from '../../types/views';
import { Pending } from '../Pending';
import { SectionHeading } from '../SectionHeading';
import type { ScreenListProps } from './ScreenList';

type RenderRow<T> = (
  item: T,
  index: number,
  items: T[],
) => ReactElement | ReactElement[];

/** What a ScreenList needs to show a paged query, with its loading, error and empty states. */
export function pagedList<T>(
  query: Loadable<Page<T>>,
  paging: Paging,
  renderRow: RenderRow<T>,
  whenEmpty: ReactElement,
): ScreenListProps {
  return {
    rows: query.data?.items.flatMap(renderRow) ?? [],
    placeholder: query.data ? whenEmpty : <Pending query={query} />,
    onEndReached: () => paging.extend(query.data),
  };
}

/** Puts a heading before each run of items that share one. An empty heading is left out. */
export function underHeadings<T>(
  headingOf: (item: T) => string,
  renderRow: (item: T) => ReactElement,
): RenderRow<T> {
  return (item, index, items) => {
    const heading = headingOf(item);
    const previous = items[index - 1];
    return heading && (!previous || headingOf(previous) !== heading)
      ? [
          <SectionHeading key={`${heading}-${index}`}>
            {heading}
          </SectionHeading>,
          renderRow(item),
        ]
      : renderRow(item);
  };
}
