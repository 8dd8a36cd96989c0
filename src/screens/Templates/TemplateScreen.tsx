import { chunk } from 'es-toolkit/array';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  usePremiumGate,
  useTemplateGate,
} from '../../components/Premium/usePremiumGate';
import { useNewProject } from '../../components/Project/useNewProject';
import { RESOURCE_GLYPHS } from '../../components/Resource/useResourceActions';
import { AbsentScreen } from '../../components/Screen/AbsentScreen';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { RowGroup } from '../../components/Settings/RowGroup';
import { InfoRow } from '../../components/Settings/Rows';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { Text } from '../../components/Text';
import { noteHeading } from '../../domain/notes';
import { describeTemplate } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelete } from '../../hooks/useDelete';
import { useTemplatesQuery } from '../../redux/recordsApi';
import type { ScreenProps } from '../../types/routes';
import type { TemplateItem } from '../../types/views';
import { TemplateSheet } from './components/TemplateSheet';

/** A template made from a large project is drawn a card at a time. */
const ROWS_IN_CARD = 20;

const section = (title: string, rows: ReactElement[]): ReactElement[] =>
  chunk(rows, ROWS_IN_CARD).map((group, index) => (
    <RowGroup key={title + index} title={index === 0 ? title : undefined}>
      {group}
    </RowGroup>
  ));

function TemplatePage({ template }: { template: TemplateItem }): ReactElement {
  const { id, name, builtIn, todos, notes, resources } = template;
  const { goBack } = useAppNavigation();
  const openSheet = useOpenSheet();
  const remove = useDelete();
  const newProject = useNewProject();
  const withPremium = usePremiumGate();
  const withTemplate = useTemplateGate();
  const actions = [
    {
      label: 'Edit template',
      glyph: Pencil,
      onPress: () =>
        withPremium(() => openSheet(<TemplateSheet template={template} />)),
    },
    {
      label: 'Delete template',
      glyph: Trash,
      onPress: () => {
        goBack();
        remove('template', id);
      },
    },
  ];

  return (
    <Screen
      narrow
      eyebrow={builtIn ? 'Built-in template' : 'Your template'}
      title={name}
      onBack={goBack}
      actions={builtIn ? [] : actions}
    >
      <ScreenList
        top={
          <Card>
            <Text variant="row">{describeTemplate(template)}</Text>
            <Button
              label="Use this template"
              onPress={() => withTemplate(template, () => newProject(template))}
            />
          </Card>
        }
        rows={[
          ...section(
            'Todos',
            todos.map((title, index) => <InfoRow key={index} label={title} />),
          ),
          ...section(
            'Notes',
            notes.map((note, index) => (
              <InfoRow
                key={index}
                label={noteHeading(note)}
                detail={note.body.trim()}
              />
            )),
          ),
          ...section(
            'Resources',
            resources.map(({ title, kind, value }, index) => (
              <InfoRow
                key={index}
                label={title}
                detail={value}
                glyph={RESOURCE_GLYPHS[kind]}
              />
            )),
          ),
        ]}
      />
    </Screen>
  );
}

export function TemplateScreen({
  route,
}: ScreenProps<'Template'>): ReactElement {
  const query = useTemplatesQuery();
  const template =
    query.data && (query.data.find(({ id }) => id === route.params.id) ?? null);
  return template ? (
    <TemplatePage template={template} />
  ) : (
    <AbsentScreen
      noun="template"
      query={{ ...query, data: query.isFetching ? undefined : template }}
    />
  );
}
