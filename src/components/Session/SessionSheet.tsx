import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { changedFields } from '../../domain/changes';
import { dayAt, MINUTE_MS } from '../../domain/days';
import { entryOf, timeOfDay } from '../../domain/sessionEntries';
import { ownerName } from '../../domain/statistics';
import { useDelete } from '../../hooks/useDelete';
import { useServices, useSetting } from '../../hooks/useStore';
import type { Clock } from '../../ports/Clock';
import {
  sessionEntrySchema,
  type SessionEntry,
} from '../../types/sessionEntry';
import type { SessionItem } from '../../types/views';
import { Button } from '../Button';
import { DateInput } from '../Form/DateInput';
import { Field } from '../Form/Field';
import { FormText } from '../Form/TextField';
import { layout } from '../layout';
import { ProjectChip } from '../Project/ProjectChip';
import { FormSheet, useSheetSave } from '../Sheet/FormSheet';
import { useCurrentSheet } from '../Sheet/SheetStack';

/** Missed time is most often the session that has just gone by. */
function justEnded(
  clock: Clock,
  minutes: number,
  projectId: string | null,
): SessionEntry {
  const start = clock.now() - minutes * MINUTE_MS;
  return {
    projectId,
    minutes,
    day: dayAt(start, clock),
    time: timeOfDay(start, clock.utcOffsetMin(start)),
    note: '',
  };
}

interface SessionSheetProps {
  /** The session to correct. Without it, the sheet adds time to `into`. */
  session?: SessionItem;
  into?: string | null;
}

export function SessionSheet({
  session,
  into = null,
}: SessionSheetProps): ReactElement {
  const { clock } = useServices().ports;
  const { close } = useCurrentSheet();
  const remove = useDelete();
  const focusMin = useSetting('focusMin');
  const [initial] = useState(() =>
    session ? entryOf(session) : justEnded(clock, focusMin, into),
  );
  const form = useForm({
    resolver: zodResolver(sessionEntrySchema),
    defaultValues: initial,
  });
  const { control, formState } = form;
  const [projectId, day, time, minutes] = useWatch({
    control,
    name: ['projectId', 'day', 'time', 'minutes'],
  });
  // Added time ends now, until the user chooses its start.
  const endsNow =
    !session && !formState.touchedFields.day && !formState.touchedFields.time;
  useEffect(() => {
    const length = sessionEntrySchema.shape.minutes.safeParse(minutes).data;
    if (endsNow && length) {
      const start = justEnded(clock, length, null);
      form.setValue('day', start.day);
      form.setValue('time', start.time);
    }
  }, [clock, endsNow, form, minutes]);

  const save = useSheetSave(form, (entry, { sessions }) =>
    session
      ? sessions.correct(session.id, changedFields(initial, entry))
      : sessions.add(entry),
  );

  const set = (name: 'projectId' | 'day' | 'time') => (value: string | null) =>
    form.setValue(name, value, { shouldDirty: true, shouldTouch: true });
  const noProjectLabel =
    session && !session.projectName ? ownerName(session) : 'No project';

  return (
    <FormSheet title={session ? 'Edit session' : 'Add time'} onSave={save}>
      <Field label="Project">
        <ProjectChip
          selectedId={projectId}
          onPick={set('projectId')}
          none={{ label: noProjectLabel, onPick: () => set('projectId')(null) }}
        />
      </Field>
      <View style={[layout.wrap, layout.stack]}>
        <Field label="Day" error={formState.errors.day?.message}>
          <DateInput
            label="Day"
            mode="date"
            value={day}
            onChange={set('day')}
          />
        </Field>
        {session?.source !== 'import' && (
          <Field label="Start time" error={formState.errors.time?.message}>
            <DateInput
              label="Start time"
              mode="time"
              value={time}
              onChange={set('time')}
            />
          </Field>
        )}
      </View>
      <FormText
        control={control}
        name="minutes"
        label="Minutes"
        inputMode="numeric"
        selectTextOnFocus
        onReturn={save}
      />
      <FormText
        control={control}
        name="note"
        label="Where you left off"
        placeholder="Optional"
        multiline
      />
      {session && (
        <Button
          label="Delete session"
          kind="plainDanger"
          glyph={Trash}
          onPress={async () => (await remove('session', session.id)) && close()}
        />
      )}
    </FormSheet>
  );
}
