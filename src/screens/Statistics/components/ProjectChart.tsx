import { sumBy } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, CardHeading } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { ownerName } from '../../../domain/statistics';
import { countOf, wholeMinutes } from '../../../domain/wording';
import type { ProjectTotal } from '../../../types/views';
import { styles } from '../StatisticsScreen.styles';

const SHORT_LIST = 6;

const percentOf = ({ focusSec }: ProjectTotal, wholeSec: number): number =>
  (focusSec * 100) / Math.max(1, wholeSec);

/** `projects` come with the largest first. */
export function ProjectChart({
  projects,
}: {
  projects: ProjectTotal[];
}): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const totalSec = sumBy(projects, project => project.focusSec);

  const [leader] = projects;

  return (
    <Card role="group" aria-label="By project">
      <View>
        <CardHeading>By project</CardHeading>
        <Text variant="detail" tone="muted">
          {leader
            ? `The largest share is ${Math.floor(percentOf(leader, totalSec))}% of your focus`
            : 'Finish a focus session and its project shows up here.'}
        </Text>
      </View>
      {projects.slice(0, showsAll ? undefined : SHORT_LIST).map(project => {
        const name = ownerName(project);
        const minutes = wholeMinutes(project.focusSec);
        return (
          <View
            key={project.projectId ?? name}
            accessible
            role="group"
            aria-label={`${name}: ${countOf(minutes, 'minute')}`}
            style={styles.share}
          >
            <View style={layout.row}>
              <Text variant="row" style={layout.fill}>
                {name}
              </Text>
              <Text variant="detail" tone="muted">{`${minutes} min`}</Text>
            </View>
            <ProgressBar
              percent={percentOf(project, leader?.focusSec ?? 0)}
              height={8}
            />
          </View>
        );
      })}
      {!showsAll && projects.length > SHORT_LIST && (
        <Button
          label={`Show all ${projects.length}`}
          kind="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
