import type { RecordStore } from '../db/recordStore';
import {
  countProjects,
  firstProjectIndex,
  getProjectDetail,
  listProjects,
  listRecentProjects,
} from '../db/repositories/projectRepository';
import type { Writer } from '../db/Writer';
import {
  draftNote,
  draftProject,
  draftResource,
  draftTodo,
} from '../domain/drafts';
import { SORT_GAP } from '../domain/ordering';
import type { Project, ProjectInput, TemplateInput } from '../types/records';
import type {
  Page,
  ProjectCounts,
  ProjectDetail,
  ProjectFilter,
  ProjectSummary,
} from '../types/views';

async function copyTemplate(
  writer: Writer,
  template: TemplateInput,
  projectId: string,
): Promise<void> {
  // Notes and resources are listed newest first, so each is dated just before the last.
  const { now } = writer;
  await writer.save(
    'todo',
    template.todos.map((title, index) =>
      draftTodo({ projectId, title, sortIndex: index * SORT_GAP }),
    ),
  );
  await writer.save(
    'note',
    template.notes.map((note, index) =>
      draftNote({ ...note, projectId, editedAt: now - index }),
    ),
  );
  await writer.save(
    'resource',
    template.resources.map((resource, index) =>
      draftResource({ ...resource, projectId, createdAt: now - index }),
    ),
  );
}

export class ProjectService {
  constructor(private readonly records: RecordStore) {}

  list(filter: ProjectFilter): Promise<Page<ProjectSummary>> {
    return this.records.read(db => listProjects(db, filter));
  }

  recent(limit: number): Promise<ProjectSummary[]> {
    return this.records.read(db => listRecentProjects(db, limit));
  }

  counts(): Promise<ProjectCounts> {
    return this.records.read(countProjects);
  }

  detail(id: string): Promise<ProjectDetail | null> {
    return this.records.read(db => getProjectDetail(db, id));
  }

  /** Returns the new project's id. */
  create(input: ProjectInput, template?: TemplateInput): Promise<string> {
    return this.records.write(async writer => {
      const sortIndex = (await firstProjectIndex(writer.db)) - SORT_GAP;
      const project = draftProject({
        ...input,
        sortIndex,
        createdAt: writer.now,
      });
      await writer.save('project', [project]);
      if (template) {
        await copyTemplate(writer, template, project.id);
      }
      return project.id;
    });
  }

  update(
    id: string,
    changes: Partial<ProjectInput & Pick<Project, 'status'>>,
  ): Promise<void> {
    return this.records.write(writer => writer.update('project', id, changes));
  }
}
