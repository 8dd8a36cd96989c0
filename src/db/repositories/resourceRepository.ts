import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Resource } from '../../types/records';
import type { Page } from '../../types/views';
import type { Db } from '../database';
import { readPage } from '../paging';
import { resources } from '../schema/records';

export const listResources = (
  db: Db,
  projectId: string,
  limit: number,
): Promise<Page<Resource>> =>
  readPage(limit, size =>
    db
      .select()
      .from(resources)
      .where(
        and(eq(resources.projectId, projectId), isNull(resources.deletedAt)),
      )
      .orderBy(desc(resources.createdAt))
      .limit(size),
  );
