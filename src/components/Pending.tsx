import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useColors } from '../hooks/useTheme';
import type { Loadable } from '../types/loadable';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most reads finish within a frame or two, where a spinner would only flicker. */
const PATIENCE_MS = 250;

export function Spinner(): ReactElement | null {
  const { accent } = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isSlow ? (
    <ActivityIndicator
      aria-label="Loading"
      color={accent}
      style={styles.spinner}
    />
  ) : null;
}

/** Stands in for content that is still loading, or could not be loaded. */
export function Pending({ query }: { query: Loadable<unknown> }): ReactElement {
  return query.isError ? (
    <EmptyState
      glyph={CircleAlert}
      title="This didn’t load"
      message="Nothing is lost. Give it another try."
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  ) : (
    <Spinner />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xxl } });
