import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { moveItems } from '../../../components/DragHandle';
import { FieldError } from '../../../components/Form/Field';
import { Input } from '../../../components/Form/Input';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Pending } from '../../../components/Pending';
import { SectionHeading } from '../../../components/SectionHeading';
import { MenuSheet, type MenuItem } from '../../../components/Sheet/MenuSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { useScreenDiscardGuard } from '../../../components/Sheet/useDiscardGuard';
import { Checkbox } from '../../../components/Todo/Checkbox';
import { idBefore } from '../../../domain/ordering';
import { filledLines } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useDelete } from '../../../hooks/useDelete';
import { useInlineEdit } from '../../../hooks/useInlineEdit';
import { useLatest } from '../../../hooks/useLatest';
import { useTick } from '../../../hooks/useTick';
import { useStepsQuery } from '../../../redux/recordsApi';
import { fields } from '../../../types/fields';
import type { Step } from '../../../types/records';
import { styles } from '../TodoScreen.styles';

const UNSAVABLE = 'A step can’t be saved as it is.';

function StepRow({
  step: { id, title, done: storedDone },
  moves,
}: {
  step: Step;
  moves: MenuItem[];
}): ReactElement {
  const remove = useDelete();
  const openSheet = useOpenSheet();
  const edit = useInlineEdit(
    title,
    fields.todoTitle,
    ({ steps }, typed) => steps.rename(id, typed),
    id,
  );
  const [done, toggle] = useTick(storedDone, ({ steps }, next) =>
    steps.setDone(id, next),
  );
  useScreenDiscardGuard(edit.isInvalid && UNSAVABLE, edit.reset);

  const deleteStep = async (): Promise<void> => {
    // A rename that ran after the deletion would undo it.
    await edit.commit();
    edit.reset();
    await remove('step', id);
  };
  const items = [
    ...moves,
    {
      label: 'Delete',
      glyph: Trash,
      destructive: true,
      onPress: deleteStep,
    },
  ];
  return (
    <>
      <View style={layout.tightRow}>
        <Checkbox label={title} checked={done} onToggle={toggle} />
        <Input
          label="Step"
          multiline
          enterKeyHint="done"
          value={edit.text}
          onChangeText={edit.setText}
          onBlur={edit.commit}
          onReturn={edit.commit}
          style={[layout.fill, done && layout.struck]}
        />
        <IconButton
          label={`Options for ${title}`}
          glyph={Ellipsis}
          onPress={() => openSheet(<MenuSheet title={title} items={items} />)}
        />
      </View>
      <FieldError message={edit.error} style={styles.error} />
    </>
  );
}

/** A pasted list makes a step of each line. */
const stepLines = z
  .string()
  .transform(text => (text.trim() ? filledLines(text) : [text]))
  .pipe(z.array(fields.todoTitle))
  .transform(titles => titles.join('\n'));

function AddStep({ todoId }: { todoId: string }): ReactElement {
  const edit = useInlineEdit(
    '',
    stepLines,
    async ({ steps }, title) => {
      // Cleared first, so that the next step can be typed while this one is saved.
      edit.reset();
      await steps.add(todoId, ...filledLines(title)).catch(error => {
        giveBack(title);
        throw error;
      });
    },
    `${todoId}:newStep`,
  );
  const giveBack: (title: string) => void = useLatest(title =>
    edit.setText(`${title}\n${edit.text}`.trim()),
  );
  useScreenDiscardGuard(edit.isInvalid && UNSAVABLE, edit.reset);

  return (
    <>
      <View style={layout.tightRow}>
        <View style={layout.target}>
          <Icon glyph={Plus} tone="accent" size={24} />
        </View>
        <Input
          label="Add a step"
          placeholder="Add a step"
          multiline
          enterKeyHint="done"
          value={edit.text}
          onChangeText={text => (text ? edit.setText(text) : edit.reset())}
          onReturn={edit.commit}
          style={layout.fill}
        />
      </View>
      <FieldError message={edit.error} style={styles.error} />
    </>
  );
}

export function Steps({ todoId }: { todoId: string }): ReactElement {
  const run = useAction();
  const query = useStepsQuery(todoId);
  return (
    <>
      <SectionHeading>Steps</SectionHeading>
      <Card flush style={styles.rows}>
        {query.data?.map((step, index, all) => (
          <StepRow
            key={step.id}
            step={step}
            moves={moveItems(index, all.length, (from, to) =>
              run(({ steps }) =>
                steps.reorder(step.id, idBefore(all, from, to)),
              ),
            )}
          />
        )) ?? <Pending query={query} />}
        <AddStep todoId={todoId} />
      </Card>
    </>
  );
}
