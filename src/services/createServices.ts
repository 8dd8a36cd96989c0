import { openDatabase } from '../db/database';
import { createRecordStore, type RecordStore } from '../db/recordStore';
import type { Ports } from '../ports/Ports';
import { CalendarService } from './CalendarService';
import { SessionService } from './focus/SessionService';
import { StatisticsService } from './focus/StatisticsService';
import { TimerService } from './focus/TimerService';
import { NoteDrafts } from './notes/NoteDrafts';
import { NoteService } from './notes/NoteService';
import { PremiumService } from './PremiumService';
import { ProjectService } from './ProjectService';
import { ResourceService } from './ResourceService';
import { SearchService } from './SearchService';
import { SettingsService } from './SettingsService';
import { SyncEngine } from './sync/SyncEngine';
import { SyncService } from './sync/SyncService';
import { TemplateService } from './TemplateService';
import { StepService } from './todos/StepService';
import { TodoService } from './todos/TodoService';
import { TrashService } from './trash/TrashService';

export interface Services {
  ports: Ports;
  records: RecordStore;
  settings: SettingsService;
  calendar: CalendarService;
  projects: ProjectService;
  todos: TodoService;
  steps: StepService;
  notes: NoteService;
  noteDrafts: NoteDrafts;
  resources: ResourceService;
  templates: TemplateService;
  trash: TrashService;
  search: SearchService;
  timer: TimerService;
  sessions: SessionService;
  statistics: StatisticsService;
  premium: PremiumService;
  sync: SyncService;
}

/** Opens the local data. It waits for nothing that needs a network. */
export async function createServices(ports: Ports): Promise<Services> {
  const { clock } = ports;
  const database = await openDatabase(await ports.openDatabase());
  const records = createRecordStore(database, clock);
  const settings = new SettingsService(records, ports);
  const timer = new TimerService(records, settings, ports);
  const premium = new PremiumService(ports);
  const notes = new NoteService(records);
  await Promise.all([settings.load(), timer.load(), premium.load()]);

  return {
    ports,
    records,
    settings,
    calendar: new CalendarService(clock),
    projects: new ProjectService(records),
    todos: new TodoService(records, clock),
    steps: new StepService(records),
    notes,
    noteDrafts: new NoteDrafts(notes),
    resources: new ResourceService(records),
    templates: new TemplateService(records),
    trash: new TrashService(records, clock),
    search: new SearchService(records),
    timer,
    sessions: new SessionService(records, clock),
    statistics: new StatisticsService(records),
    premium,
    sync: new SyncService(
      new SyncEngine(records, settings, ports),
      records,
      ports,
    ),
  };
}
