import type { ReactElement } from 'react';
import { Card, CardLink } from '../../../components/Card';
import { Pending } from '../../../components/Pending';
import { ProjectRow } from '../../../components/Project/ProjectRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { DASHBOARD_READS } from '../../../redux/dashboard';
import { useRecentProjectsQuery } from '../../../redux/recordsApi';
import { CARD_TITLES } from '../cardTitles';

export function ActiveProjectsCard(): ReactElement {
  const { openTab, openProject } = useAppNavigation();
  const projects = useRecentProjectsQuery(DASHBOARD_READS.projectCount);
  return (
    <Card>
      <CardLink
        title={CARD_TITLES.activeProjects}
        onPress={() => openTab('Projects')}
      >
        {projects.data?.length === 0 && (
          <Text tone="muted">
            Start a project, or bring one back from the archive.
          </Text>
        )}
      </CardLink>
      {projects.data?.map(project => (
        <ProjectRow
          key={project.id}
          project={project}
          onPress={() => openProject(project.id)}
        />
      )) ?? <Pending query={projects} />}
    </Card>
  );
}
