import type { RecordStore } from '../db/recordStore';
import { getLiveRecord } from '../db/repositories/recordRepository';
import { listResources } from '../db/repositories/resourceRepository';
import { draftResource } from '../domain/drafts';
import type { Resource, ResourceInput } from '../types/records';
import type { Page } from '../types/views';

export class ResourceService {
  constructor(private readonly records: RecordStore) {}

  list(projectId: string, limit: number): Promise<Page<Resource>> {
    return this.records.read(db => listResources(db, projectId, limit));
  }

  get(id: string): Promise<Resource | null> {
    return this.records.read(db => getLiveRecord(db, 'resource', id));
  }

  /** Returns the new resource's id. */
  add(projectId: string, input: ResourceInput): Promise<string> {
    return this.records.write(async writer => {
      await writer.require('project', projectId);
      const resource = draftResource({
        ...input,
        projectId,
        createdAt: writer.now,
      });
      await writer.save('resource', [resource]);
      return resource.id;
    });
  }

  update(id: string, input: Partial<ResourceInput>): Promise<void> {
    return this.records.write(writer => writer.update('resource', id, input));
  }

  move(id: string, projectId: string): Promise<void> {
    return this.records.write(async writer => {
      await writer.require('project', projectId);
      await writer.update('resource', id, { projectId });
    });
  }
}
