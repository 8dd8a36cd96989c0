import { capitalize } from 'es-toolkit/string';
import {
  PROJECT_COLORS,
  PROJECT_ICON_NAMES,
} from '../../src/constants/projectLooks';
import { addDays, DAY_MS, dayAt } from '../../src/domain/days';
import {
  draftNote,
  draftProject,
  draftSession,
  draftTodo,
} from '../../src/domain/drafts';
import { derivedId } from '../../src/domain/ids';
import { SORT_GAP } from '../../src/domain/ordering';
import type { Clock } from '../../src/ports/Clock';
import {
  DATA_SETS,
  DUE_TODAY,
  LARGEST_PROJECT,
  SESSIONS_A_DAY,
  type DataSet,
  type DataSetName,
} from './dataSets';
import { emptySample, sessionTimes, type Sample } from './sample';

const VERBS =
  'review draft book order send plan update check sketch compare measure print sort repair outline confirm'.split(
    ' ',
  );
const QUALITIES =
  'spring quarterly final second shared kitchen garden studio travel winter annual family office summer local backup'.split(
    ' ',
  );
const THINGS =
  'budget invoice chapter venue report slides contract survey photos recipe schedule roadmap lease playlist newsletter prototype interview syllabus shelves tickets portfolio estimate workshop résumé'.split(
    ' ',
  );
const WORDS = [
  ...VERBS,
  ...QUALITIES,
  ...THINGS,
  ...'the a and with before after for then about of'.split(' '),
];
const SCRIPTS = [
  '论文 计划 研究 方法 结果 讨论',
  'план глава отчёт встреча бюджет',
  'خطة فصل تقرير اجتماع ميزانية',
  '계획 보고서 회의 예산 연구',
  'σχέδιο κεφάλαιο έκθεση έρευνα',
].map(words => words.split(' '));

/** The Park–Miller generator: the same seed gives the same whole numbers below `limit`. */
function seeded(seed: number): (limit: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return limit => {
    state = (state * 48_271) % modulus;
    return state % limit;
  };
}

export function generateSample(
  name: DataSetName,
  seed: number,
  clock: Clock,
): Sample {
  const { overdue = 0, longNotes = 0, ...size }: DataSet = DATA_SETS[name];
  const now = clock.now();
  const today = dayAt(now, clock);
  const below = seeded(seed);
  const pick = <T>(items: T[]): T => items[below(items.length)] as T;
  const someTimeAgo = (): number => now - (1 + below(size.days)) * DAY_MS;
  const subject = (): string => `${pick(QUALITIES)} ${pick(THINGS)}`;
  const many = <T>(
    kind: string,
    length: number,
    make: (id: string, index: number) => T,
  ): T[] =>
    Array.from({ length }, (_, index) =>
      make(derivedId(name, seed, kind, index), index),
    );

  function prose(length: number, words = WORDS): string {
    let text = '';
    while (text.length < length) {
      text +=
        capitalize(
          Array.from({ length: 6 + below(10) }, () => pick(words)).join(' '),
        ) + pick(['. ', '. ', '.\n']);
    }
    return text.slice(0, length);
  }

  const project = many('project', size.projects, (id, index) =>
    draftProject({
      id,
      name: index === 0 ? LARGEST_PROJECT : `${capitalize(subject())} ${index}`,
      color: pick(Object.values(PROJECT_COLORS)),
      icon: pick(Object.keys(PROJECT_ICON_NAMES)),
      sortIndex: index * SORT_GAP,
      createdAt: someTimeAgo(),
    }),
  );
  const projectIds = project.map(({ id }) => id);
  const [largestId, ...otherIds] = projectIds as [string, ...string[]];

  const todo = many('todo', size.todos, (id, index) => {
    const base = {
      id,
      title: `${capitalize(pick(VERBS))} the ${subject()} ${index + 1}`,
      sortIndex: index * SORT_GAP,
    };
    const rank = index - size.largest;
    if (rank < 0) {
      return draftTodo({ ...base, projectId: largestId });
    }
    if (rank < DUE_TODAY + overdue) {
      return draftTodo({
        ...base,
        projectId: pick(otherIds),
        dueDate: rank < DUE_TODAY ? today : addDays(today, -1 - below(200)),
      });
    }
    const done = below(100) < 60;
    return draftTodo({
      ...base,
      projectId: pick(otherIds),
      done,
      completedAt: done ? someTimeAgo() : null,
    });
  });

  const note = [
    ...many('note', size.notes, id =>
      draftNote({
        id,
        projectId: pick(projectIds),
        title: `On the ${subject()}`,
        body: prose(1000),
        editedAt: someTimeAgo(),
      }),
    ),
    ...many('long note', longNotes, (id, index) =>
      draftNote({
        id,
        projectId: null,
        title: `Long note ${index + 1}`,
        body: prose(99_900, SCRIPTS[index % (SCRIPTS.length + 1)]),
        editedAt: now - index,
      }),
    ),
  ];

  const session = many('day', size.days, (dayId, daysAgo) =>
    sessionTimes(clock, daysAgo, SESSIONS_A_DAY).map((timing, index) =>
      draftSession({
        ...timing,
        id: derivedId(dayId, index),
        projectId: pick(projectIds),
      }),
    ),
  ).flat();

  return { ...emptySample(), project, todo, note, session };
}
