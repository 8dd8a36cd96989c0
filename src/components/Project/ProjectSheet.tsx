import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DEFAULT_PROJECT_LOOK } from '../../constants/projectLooks';
import { changedFields } from '../../domain/changes';
import { projectInputSchema } from '../../types/records';
import type { ProjectLabel, TemplateItem } from '../../types/views';
import { FormText } from '../Form/TextField';
import { FormSheet, useSheetSave } from '../Sheet/FormSheet';
import { ColorPicker, IconPicker } from './LookPickers';
import { TemplatePicker } from './TemplatePicker';

interface ProjectSheetProps {
  /** The project to edit. Without it, the sheet makes a new one. */
  project?: ProjectLabel;
  startFrom?: TemplateItem;
  onCreated?(id: string): void;
}

export function ProjectSheet({
  project,
  startFrom,
  onCreated,
}: ProjectSheetProps): ReactElement {
  const [template, setTemplate] = useState(startFrom);
  const look = project ?? startFrom?.look ?? DEFAULT_PROJECT_LOOK;
  const form = useForm({
    resolver: zodResolver(projectInputSchema),
    defaultValues: {
      name: project?.name ?? '',
      icon: look.icon,
      color: look.color,
    },
  });
  const [icon, color] = useWatch({
    control: form.control,
    name: ['icon', 'color'],
  });

  const save = useSheetSave(form, async (input, { projects }) => {
    if (project) {
      await projects.update(project.id, changedFields(project, input));
    } else {
      const id = await projects.create(input, template);
      onCreated?.(id);
    }
  });

  const pick = (part: 'icon' | 'color') => (value: string) =>
    form.setValue(part, value, { shouldDirty: true, shouldTouch: true });

  const chooseTemplate = (chosen: TemplateItem | undefined): void => {
    setTemplate(chosen);
    for (const part of ['icon', 'color'] as const) {
      if (!form.getFieldState(part).isTouched) {
        form.setValue(part, (chosen?.look ?? DEFAULT_PROJECT_LOOK)[part]);
      }
    }
  };

  return (
    <FormSheet
      title={project ? 'Edit project' : 'New Project'}
      onSave={save}
      hasAutoFocus
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        placeholder="What are you working on?"
        autoFocus
        enterKeyHint="done"
        onReturn={save}
      />
      {!project && (
        <TemplatePicker value={template} onChange={chooseTemplate} />
      )}
      <IconPicker value={icon} color={color} onChange={pick('icon')} />
      <ColorPicker value={color} onChange={pick('color')} />
    </FormSheet>
  );
}
