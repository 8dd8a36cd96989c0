import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FormText } from '../../../components/Form/TextField';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { ResourceSheet } from '../../../components/Resource/ResourceSheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { FormSheet, useSheetSave } from '../../../components/Sheet/FormSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { filledLines } from '../../../domain/text';
import { describeError } from '../../../types/errors';
import { fields } from '../../../types/fields';
import { templateInputSchema } from '../../../types/records';
import type { TemplateItem } from '../../../types/views';

const formSchema = templateInputSchema.extend({
  todos: z
    .string()
    .superRefine((text, context) =>
      text.split('\n').forEach((line, index) => {
        const { error } = fields.todoTitle.safeParse(line);
        if (error && line.trim()) {
          context.addIssue(`Line ${index + 1}: ${describeError(error)}`);
        }
      }),
    )
    .transform(filledLines),
});

/** Without a template to edit, the sheet makes a new one. */
export function TemplateSheet({
  template,
}: {
  template?: TemplateItem;
}): ReactElement {
  const openSheet = useOpenSheet();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: template?.name ?? '',
      todos: template?.todos.join('\n') ?? '',
      notes: template?.notes ?? [],
      resources: template?.resources ?? [],
    },
  });
  const { control } = form;
  const notes = useFieldArray({ control, name: 'notes' });
  const resources = useFieldArray({ control, name: 'resources' });
  const save = useSheetSave(form, (input, { templates }) =>
    templates.save(input, template?.id),
  );

  return (
    <FormSheet
      title={template ? 'Edit template' : 'New template'}
      onSave={save}
    >
      <FormText
        control={control}
        name="name"
        label="Name"
        enterKeyHint="next"
        onReturn={() => form.setFocus('todos')}
      />
      <FormText
        control={control}
        name="todos"
        label="Todos, one a line"
        multiline
      />
      {notes.fields.length > 0 && <SectionHeading>Notes</SectionHeading>}
      {notes.fields.map(({ id }, index) => (
        <View key={id} style={layout.stack}>
          <FormText
            control={control}
            name={`notes.${index}.title`}
            label="Title"
          />
          <FormText
            control={control}
            name={`notes.${index}.body`}
            label="Note text"
            multiline
          />
          <View style={layout.wrap}>
            <Chip
              label={`Remove note ${index + 1}`}
              glyph={Trash}
              onPress={() => notes.remove(index)}
            />
          </View>
        </View>
      ))}
      {resources.fields.length > 0 && (
        <SectionHeading>Resources</SectionHeading>
      )}
      {resources.fields.map(({ id, ...resource }, index) => (
        <Card key={id} inset style={layout.tightRow}>
          <View style={layout.lines}>
            <Text variant="row">{resource.title}</Text>
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {resource.value}
            </Text>
          </View>
          <View style={layout.tightRow}>
            <IconButton
              label={`Edit ${resource.title}`}
              glyph={Pencil}
              onPress={() =>
                openSheet(
                  <ResourceSheet
                    resource={resource}
                    onSave={async edited => resources.update(index, edited)}
                  />,
                )
              }
            />
            <IconButton
              label={`Remove ${resource.title}`}
              glyph={Trash}
              onPress={() => resources.remove(index)}
            />
          </View>
        </Card>
      ))}
      <View style={layout.wrap}>
        <Chip
          label="Add a note"
          glyph={Plus}
          onPress={() => notes.append({ title: '', body: '' })}
        />
        <Chip
          label="Add a resource"
          glyph={Plus}
          onPress={() =>
            openSheet(
              <ResourceSheet onSave={async added => resources.append(added)} />,
            )
          }
        />
      </View>
    </FormSheet>
  );
}
