import { DEFAULT_PROJECT_LOOK } from '../../../src/constants/projectLooks';
import { newId, todoNoteId } from '../../../src/domain/ids';
import { FILE_ACTIONS } from './fileActions';
import { check } from './Ledger';

const DELETABLE = [
  'project',
  'todo',
  'todo',
  'step',
  'note',
  'note',
  'resource',
  'template',
  'session',
];

const template = (name: string) => ({
  name,
  todos: [name],
  notes: [{ title: '', body: name }],
  resources: [],
});
const resource = (title: string) => ({ title, kind: 'text', value: title });
const sessionEntry = ({ some, dice, text }) => ({
  projectId: dice.chance(0.8) ? some('project') : null,
  day: '2026-12-01',
  time: '09:00',
  minutes: 1 + dice.below(90),
  note: text,
});

async function closeEditor({ app, device, ledger }) {
  const { editor, typing } = device;
  device.editor = device.typing = null;
  if (editor && (await app.noteDrafts.close(editor)) && typing) {
    ledger.noteUserWrites(device);
    check(ledger.hasSaved(typing), 'Lost note text in the editor', typing);
  }
}

async function openEditor(turn) {
  const { app, device, dice, some } = turn;
  const projectId = dice.chance(0.7) ? some('project') : null;
  const todo = dice.chance(0.25) && (await app.todos.get(some('todo')));
  const address = todo
    ? { id: todoNoteId(todo.id), projectId: todo.projectId, todoId: todo.id }
    : {
        id: dice.chance(0.85) ? some('note') : newId(),
        projectId,
        todoId: null,
      };
  await closeEditor(turn);
  device.editor = app.noteDrafts.open(address);
  await device.editor.refresh();
}

/** The editor stays open, and often unsaved, through whatever happens next. */
async function type(turn) {
  const { device, dice, ledger, text } = turn;
  if (!device.editor || dice.chance(0.4)) {
    await openEditor(turn);
  }
  ledger.typed(text, device.editor.state.get().text.body);
  device.editor.edit({ body: text });
  device.typing = text;
  if (dice.chance(0.7)) {
    await device.editor.flush();
  }
}

/** The todo was opened in an earlier event, so it may have been deleted since. */
async function editOpenTodo({ app, device, dice, some, text }) {
  const todoId = device.openTodoId ?? some('todo');
  device.openTodoId = some('todo');
  if (dice.chance(0.5)) {
    await app.todos.rename(todoId, text);
  } else {
    await app.steps.add(todoId, text);
  }
}

async function tick({ app, device, ledger, some }) {
  const todo = await app.todos.get(some('todo'));
  await app.todos.setDone(todo.id, !todo.done);
  const next = ledger
    .noteUserWrites(device)
    .find(row => row.type === 'todo' && row.id !== todo.id);
  if (next) {
    ledger.completed(todo.id, next.id);
  }
}

async function focus({ app, ledger, some, passMinutes }) {
  await app.timer.send({
    type: 'focusOn',
    target: { projectId: some('project'), todoId: null },
  });
  ledger.startedSessions.add(app.timer.state.get().sessionId);
  passMinutes(100);
  await app.timer.catchUp();
}

async function remove({ app, dice, some }) {
  const kind = dice.pick(DELETABLE);
  const id = some(kind);
  await app.trash.remove(kind, id);
  if (dice.chance(0.2)) {
    await app.trash.restore(kind, id);
  }
}

async function restore({ app, dice }) {
  const item = dice.pick((await app.trash.list(100)).items);
  if (item) {
    await app.trash.restore(item.kind, item.id);
  }
}

/** What a person does in the app, each with how often. `some` picks a live record on their device. */
export const USER_ACTIONS = {
  type: [20, type],
  openEditor: [2, openEditor],
  closeEditor: [3, closeEditor],
  moveNote: [
    2,
    ({ app, some }) => app.notes.move(some('note'), some('project')),
  ],
  keepCopy: [1, ({ app, some }) => app.notes.keepCopy(some('note'))],
  addProject: [
    2,
    ({ app, text }) =>
      app.projects.create(
        { name: text, ...DEFAULT_PROJECT_LOOK },
        template(text),
      ),
  ],
  editProject: [
    4,
    ({ app, some, text }) =>
      app.projects.update(some('project'), { name: text }),
  ],
  addTodo: [
    3,
    ({ app, some, text }) => app.todos.add(some('project'), [{ title: text }]),
  ],
  renameTodo: [
    4,
    ({ app, some, text }) => app.todos.rename(some('todo'), text),
  ],
  tick: [7, tick],
  setRepeat: [
    1,
    ({ app, some }) =>
      app.todos.setRepeat(some('todo'), {
        unit: 'week',
        interval: 1,
        weekdays: [],
      }),
  ],
  reorderTodo: [
    4,
    ({ app, some }) => app.todos.reorder(some('todo'), some('todo')),
  ],
  moveTodo: [
    3,
    ({ app, some }) => app.todos.move(some('todo'), some('project')),
  ],
  addStep: [3, ({ app, some, text }) => app.steps.add(some('todo'), text)],
  renameStep: [
    1,
    ({ app, some, text }) => app.steps.rename(some('step'), text),
  ],
  tickStep: [1, ({ app, some }) => app.steps.setDone(some('step'), true)],
  editOpenTodo: [4, editOpenTodo],
  reorderStep: [1, ({ app, some }) => app.steps.reorder(some('step'), null)],
  addResource: [
    1,
    ({ app, some, text }) => app.resources.add(some('project'), resource(text)),
  ],
  editResource: [
    1,
    ({ app, some, text }) =>
      app.resources.update(some('resource'), resource(text)),
  ],
  moveResource: [
    1,
    ({ app, some }) => app.resources.move(some('resource'), some('project')),
  ],
  addTemplate: [
    1,
    ({ app, some }) => app.templates.saveFromProject(some('project')),
  ],
  editTemplate: [
    1,
    ({ app, some, text }) =>
      app.templates.save(template(text), some('template')),
  ],
  focus: [2, focus],
  addSession: [1, turn => turn.app.sessions.add(sessionEntry(turn))],
  correctSession: [
    2,
    turn => turn.app.sessions.correct(turn.some('session'), sessionEntry(turn)),
  ],
  changeSetting: [
    3,
    ({ app, dice }) =>
      app.settings.set(
        dice.pick(['focusMin', 'weeklyGoalMin']),
        5 + dice.below(80),
      ),
  ],
  remove: [12, remove],
  restore: [6, restore],
  ...FILE_ACTIONS,
};

/** A few records of each kind, so that devices often touch the same one. */
export async function furnish(device) {
  const { app } = device;
  const {
    projectId,
    todoIds: [todoId],
  } = await device.addProject('Home', ['Water', 'Sweep']);
  await device.addProject('Work', ['Call']);
  await app.todos.setRepeat(todoId, { unit: 'day', interval: 1, weekdays: [] });
  await app.steps.add(todoId, 'Fill the can');
  await app.notes.save(
    { id: todoNoteId(todoId), projectId, todoId },
    { title: '', body: 'in a todo' },
    null,
  );
  await device.write('in a project', newId(), projectId);
  await device.write('on its own');
  await app.resources.add(projectId, resource('Code'));
  await app.templates.save(template('Template'));
  await app.sessions.add({
    projectId,
    day: '2026-12-01',
    time: '08:00',
    minutes: 25,
    note: '',
  });
}
