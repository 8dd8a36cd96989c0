import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { countOf } from '../../domain/wording';
import { Card } from '../Card';
import { Facts } from '../Facts';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { namedCounts } from './counts';
import type { ExaminedFile } from './examineFile';

const NAMES_SHOWN = 5;

function Part({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.part}>
      <Text variant="section" tone="muted" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function Changes({ added, updated, kept }: ExaminedFile): ReactElement {
  const counts = namedCounts(added);
  const remarks = [
    updated > 0 &&
      `The backup has a newer version of ${countOf(updated, 'item')}.`,
    counts.length + updated === 0 &&
      'Only details, such as the notes or order of todos.',
    kept > 0 && 'The rest is in Furrow already, and stays as it is.',
  ].filter(Boolean);
  return (
    <Part title="Will be added">
      {counts.length > 0 && (
        <Card inset style={styles.counts}>
          {counts.map(({ figure, noun }) => (
            <View
              key={noun}
              accessible
              role="group"
              aria-label={`${figure} ${noun}`}
              style={[styles.count, counts.length === 4 && styles.half]}
            >
              <Text variant="figure">{figure}</Text>
              <Text variant="detail" tone="muted">
                {noun}
              </Text>
            </View>
          ))}
        </Card>
      )}
      {remarks.length > 0 && <Text variant="detail">{remarks.join(' ')}</Text>}
    </Part>
  );
}

export function FilePreview({ file }: { file: ExaminedFile }): ReactElement {
  const { name, origin, projectNames, warnings, writes } = file;
  const unnamed = projectNames.length - NAMES_SHOWN;
  return (
    <>
      <Facts facts={[{ glyph: FileText, title: name, detail: origin }]} />
      {writes > 0 ? (
        <Changes {...file} />
      ) : (
        <Notice
          tone="success"
          title="Nothing to add"
          message="Everything in this file is in Furrow already."
        />
      )}
      {projectNames.length > 0 && (
        <Part title="Projects in the file">
          <Text variant="detail">
            {projectNames.slice(0, NAMES_SHOWN).join(', ')}
            {unnamed > 0 && ` and ${unnamed} more`}
          </Text>
        </Part>
      )}
      {warnings.length > 0 && (
        <Part title="Good to know">
          {warnings.map(warning => (
            <View key={warning} style={styles.warning}>
              <Icon glyph={TriangleAlert} tone="warning" size={16} />
              <Text variant="detail" style={layout.fill}>
                {warning}
              </Text>
            </View>
          ))}
        </Part>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  count: { minWidth: '33%', paddingRight: SPACE.lg },
  half: { minWidth: '50%' },
  warning: { flexDirection: 'row', gap: SPACE.sm },
});
