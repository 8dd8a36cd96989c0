import type { ReactElement } from 'react';
import { Spinner } from '../../components/Pending';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';

/** The bare header, for the moment that the data takes to open. */
export function OpeningScreen(): ReactElement {
  return (
    <Screen eyebrow="" title="">
      <ScreenScroll>
        <Spinner />
      </ScreenScroll>
    </Screen>
  );
}
