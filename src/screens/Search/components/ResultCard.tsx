import { capitalize } from 'es-toolkit/string';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as Span, View } from 'react-native';
import { Card } from '../../../components/Card';
import type { Glyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../domain/wording';
import type {
  SearchableKind,
  SearchResult,
  TextRun,
} from '../../../types/views';
import { useStyles } from '../SearchScreen.styles';

const GLYPHS: Record<SearchableKind, Glyph> = {
  project: Folder,
  todo: CircleCheck,
  step: ListChecks,
  note: FileText,
  resource: Link,
};

export const ResultCard = memo(function PressableResult({
  result,
  onPress,
}: {
  result: SearchResult;
  onPress(result: SearchResult): void;
}): ReactElement {
  const styles = useStyles();
  const { kind, done } = result;

  const withMarks = (runs: TextRun[]): ReactNode =>
    runs.map(({ text, marked }, index) =>
      marked ? (
        <Span key={index} style={styles.marked}>
          {text}
        </Span>
      ) : (
        text
      ),
    );

  return (
    <Touchable onPress={() => onPress(result)}>
      <Card style={layout.row}>
        <IconTile glyph={GLYPHS[kind]} size={40} />
        <View style={layout.lines}>
          <Text variant="row" style={done && layout.struck}>
            {withMarks(result.title)}
          </Text>
          {result.snippet.length > 0 && (
            <Text variant="detail" numberOfLines={2}>
              {withMarks(result.snippet)}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {joinDetails(
              capitalize(kind),
              kind !== 'project' && result.projectName,
              done && 'Done',
              result.archived && 'Archived',
            )}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});
