import { capitalize } from 'es-toolkit/string';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { RETENTION_DAYS } from '../../constants/retention';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Loadable } from '../../types/loadable';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Pending } from '../Pending';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

/** The screen of a record that is loading, failed to load or, when the query found null, is deleted. */
export function AbsentScreen({
  noun,
  query,
}: {
  noun: string;
  query: Loadable<unknown>;
}): ReactElement {
  const { goBack, navigate } = useAppNavigation();
  return (
    <Screen eyebrow="" title={capitalize(noun)} onBack={goBack}>
      <ScreenScroll>
        {query.data === null ? (
          <EmptyState
            glyph={Trash}
            title={`This ${noun} is gone`}
            message={`Whatever is deleted can be restored for ${RETENTION_DAYS} days.`}
          >
            <Button
              label="Recently Deleted"
              kind="tinted"
              onPress={() => navigate('RecentlyDeleted')}
            />
          </EmptyState>
        ) : (
          <Pending query={query} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
