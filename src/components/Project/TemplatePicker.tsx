import type { ReactElement } from 'react';
import { BUILT_IN_TEMPLATES } from '../../constants/builtInTemplates';
import { describeTemplate } from '../../domain/wording';
import { useTemplatesQuery } from '../../redux/recordsApi';
import type { TemplateItem } from '../../types/views';
import { ChipGroup } from '../Chip';
import { Field } from '../Form/Field';
import { useTemplateGate } from '../Premium/usePremiumGate';
import { Text } from '../Text';

interface TemplatePickerProps {
  value: TemplateItem | undefined;
  onChange(template: TemplateItem | undefined): void;
}

export function TemplatePicker({
  value,
  onChange,
}: TemplatePickerProps): ReactElement {
  const { data: templates = BUILT_IN_TEMPLATES } = useTemplatesQuery();
  const withTemplate = useTemplateGate();

  const choose = (id: string | undefined): void => {
    const template = templates.find(candidate => candidate.id === id);
    withTemplate(template, () => onChange(template));
  };
  return (
    <Field label="Template">
      <ChipGroup
        label="Template"
        options={[
          { value: undefined, label: 'Blank' },
          ...templates.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value?.id}
        onChange={choose}
      />
      <Text variant="detail" tone="muted">
        {value ? `Starts with ${describeTemplate(value)}` : 'Starts empty'}
      </Text>
    </Field>
  );
}
