import { utf8ToBytes } from '@noble/hashes/utils.js';
import { BUILT_IN_TEMPLATES } from '../constants/builtInTemplates';
import type { RecordStore } from '../db/recordStore';
import {
  listTemplates,
  readProjectAsTemplate,
} from '../db/repositories/templateRepository';
import type { Writer } from '../db/Writer';
import { newId } from '../domain/ids';
import { UserError } from '../types/errors';
import { LIMITS } from '../types/limits';
import type { TemplateInput } from '../types/records';
import type { TemplateItem } from '../types/views';

async function saveTemplate(
  writer: Writer,
  id: string,
  input: TemplateInput,
): Promise<string> {
  if (BUILT_IN_TEMPLATES.some(template => template.id === id)) {
    throw new UserError('Built-in templates can’t be changed.');
  }
  // A template syncs as one record, and iCloud caps a record at 1 MB.
  if (utf8ToBytes(JSON.stringify(input)).length > LIMITS.templateBytes) {
    throw new UserError(
      `A template holds up to ${LIMITS.templateBytes / 1000} KB. Shorten or remove some notes.`,
    );
  }
  await writer.save('template', [{ ...input, id, deletedAt: null }]);
  return id;
}

export class TemplateService {
  constructor(private readonly records: RecordStore) {}

  /** Custom templates, then built-in ones. */
  async list(): Promise<TemplateItem[]> {
    const custom = await this.records.read(listTemplates);
    return [
      ...custom.map(template => ({ ...template, builtIn: false })),
      ...BUILT_IN_TEMPLATES,
    ];
  }

  /** Makes a new template unless given an id. Returns the id. */
  save(input: TemplateInput, id: string = newId()): Promise<string> {
    return this.records.write(writer => saveTemplate(writer, id, input));
  }

  saveFromProject(projectId: string): Promise<string> {
    return this.records.write(async writer => {
      const { name } = await writer.require('project', projectId);
      return saveTemplate(writer, newId(), {
        name,
        ...(await readProjectAsTemplate(writer.db, projectId)),
      });
    });
  }
}
