import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { percentDone, progressLabel } from '../../domain/progress';
import { countOf } from '../../domain/wording';
import { usePrefetchProject } from '../../hooks/usePrefetchProject';
import type { ProjectSummary } from '../../types/views';
import { layout } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { ProjectTile } from './ProjectTile';

function describeContents({
  openCount,
  doneCount,
  noteCount,
}: ProjectSummary): string {
  if (openCount + doneCount > 0) {
    return `${openCount} open · ${doneCount} done`;
  }
  return noteCount > 0
    ? countOf(noteCount, 'note')
    : 'Ready for its first todo';
}

const Summary = memo(function ProjectFigures({
  project,
}: {
  project: ProjectSummary;
}): ReactElement {
  const percent = percentDone(project);
  return (
    <>
      {' '}
      <ProjectTile project={project} />
      <View style={layout.lines}>
        <View style={styles.titleLine}>
          <Text variant="row" style={layout.fill}>
            {project.name}
          </Text>
          <Text variant="label">{progressLabel(project)}</Text>
        </View>
        <Text
          variant="detail"
          tone="muted"
          style={percent !== null && styles.aboveBar}
        >
          {describeContents(project)}
        </Text>
        {percent !== null && <ProgressBar percent={percent} />}
      </View>
    </>
  );
});

export function ProjectRow({
  project,
  style,
  ...props
}: TouchableProps & { project: ProjectSummary }): ReactElement {
  const prefetchProject = usePrefetchProject();
  return (
    <Touchable
      {...props}
      onPressIn={() => prefetchProject(project.id)}
      style={[layout.row, style]}
    >
      <Summary project={project} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  aboveBar: { marginBottom: SPACE.xs },
});
