import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { dayAt } from '../../domain/days';
import { noteHeading } from '../../domain/notes';
import { firstLine } from '../../domain/text';
import { relativeDate } from '../../domain/wording';
import { useServices, useToday } from '../../hooks/useStore';
import type { NoteItem } from '../../types/views';
import { Badge } from '../Badge';
import { layout } from '../layout';
import { Text } from '../Text';

/** A note's heading, the line after it, and when it was edited. */
export function NotePreview({ note }: { note: NoteItem }): ReactElement {
  const { clock } = useServices().ports;
  const { title, excerpt } = note;
  const heading = noteHeading({ title, body: excerpt });
  const nextLine = firstLine(
    title ? excerpt : excerpt.trimStart().slice(heading.length),
  );
  return (
    <View style={styles.preview}>
      <Text variant="row" numberOfLines={title ? undefined : 3}>
        {heading}
      </Text>
      {nextLine !== '' && (
        <Text variant="detail" numberOfLines={2}>
          {nextLine}
        </Text>
      )}
      <View style={layout.wrap}>
        {note.conflictOf !== null && <Badge>Conflict copy</Badge>}
        <Text variant="caption" tone="muted">
          {relativeDate(dayAt(note.editedAt, clock), useToday())}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: SPACE.xs } });
