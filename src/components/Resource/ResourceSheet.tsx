import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { WEB_LINK } from '../../types/fields';
import { resourceInputSchema, type ResourceInput } from '../../types/records';
import type { Services } from '../../services/createServices';
import { Chip, ChipGroup } from '../Chip';
import { FormText } from '../Form/TextField';
import { layout } from '../layout';
import { FormSheet, useSheetSave } from '../Sheet/FormSheet';

const KINDS = [
  { value: 'link', label: 'Link' },
  { value: 'text', label: 'Text' },
] as const;

/** An address that lacks only its scheme, such as example.com/x. */
const BARE_ADDRESS = /^[^\s/:@]+\.[^\s/:@]+(:\d+)?([/?#]\S*)?$/;

interface ResourceSheetProps {
  /** The resource to edit. Without it, the sheet makes a new one. */
  resource?: ResourceInput;
  onSave(input: ResourceInput, services: Services): Promise<unknown>;
}

export function ResourceSheet({
  resource,
  onSave,
}: ResourceSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(resourceInputSchema),
    defaultValues: resource ?? { title: '', kind: 'link' as const, value: '' },
  });
  const { control } = form;
  const [kind, value] = useWatch({ control, name: ['kind', 'value'] });
  const save = useSheetSave(form, onSave);
  const address = value.trim();
  const isNotALink =
    kind === 'link' &&
    form.formState.errors.value !== undefined &&
    address !== '' &&
    !WEB_LINK.test(address);

  const fixAndSave = (name: 'kind' | 'value', fixed: string) => () => {
    form.setValue(name, fixed);
    save();
  };

  return (
    <FormSheet
      title={resource ? 'Edit resource' : 'New resource'}
      onSave={save}
      hasAutoFocus
    >
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="What is it?"
        autoFocus
        enterKeyHint="next"
        onReturn={() => form.setFocus('value')}
      />
      <ChipGroup
        label="Kind"
        options={KINDS}
        value={kind}
        onChange={chosen => {
          form.setValue('kind', chosen, { shouldDirty: true });
          form.clearErrors('value');
        }}
      />
      {kind === 'link' ? (
        <FormText
          control={control}
          name="value"
          label="Link"
          placeholder="https://"
          multiline
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onReturn={save}
        />
      ) : (
        <FormText
          control={control}
          name="value"
          label="Text"
          placeholder="An address, a code, a quote…"
          multiline
        />
      )}
      {isNotALink && (
        <View style={layout.wrap}>
          {BARE_ADDRESS.test(address) && (
            <Chip
              label="Add https://"
              onPress={fixAndSave('value', `https://${address}`)}
            />
          )}
          <Chip label="Save as text" onPress={fixAndSave('kind', 'text')} />
        </View>
      )}
    </FormSheet>
  );
}
