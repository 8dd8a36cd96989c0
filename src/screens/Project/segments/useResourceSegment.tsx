import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { AddCard } from '../../../components/AddCard';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import { ResourceSheet } from '../../../components/Resource/ResourceSheet';
import {
  RESOURCE_GLYPHS,
  useResourceActions,
} from '../../../components/Resource/useResourceActions';
import { pagedList } from '../../../components/Screen/pagedList';
import type { ScreenListProps } from '../../../components/Screen/ScreenList';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePaging } from '../../../hooks/usePaging';
import { useResourcesQuery } from '../../../redux/recordsApi';
import { styles } from '../ProjectScreen.styles';

const HINTS = { link: 'Opens the link', text: 'Copies the text' };

export function useResourceSegment(
  projectId: string,
  isShown: boolean,
): ScreenListProps {
  const openSheet = useOpenSheet();
  const { activate, showMenu } = useResourceActions();
  const paging = usePaging();
  const query = useResourcesQuery(
    { projectId, limit: paging.limit },
    { skip: !isShown },
  );

  return {
    top: (
      <AddCard
        label="New resource"
        onPress={() =>
          openSheet(
            <ResourceSheet
              onSave={(input, { resources }) => resources.add(projectId, input)}
            />,
          )
        }
      />
    ),
    ...pagedList(
      query,
      paging,
      resource => (
        <Card key={resource.id} flush style={styles.resource}>
          <Touchable
            accessibilityHint={HINTS[resource.kind]}
            onPress={() => activate(resource)}
            style={[layout.row, styles.resourceBody]}
          >
            <IconTile glyph={RESOURCE_GLYPHS[resource.kind]} size={40} />
            <View style={layout.lines}>
              <Text variant="row">{resource.title}</Text>
              <Text variant="detail" tone="muted" numberOfLines={2}>
                {resource.value}
              </Text>
            </View>
          </Touchable>
          <IconButton
            label={`Options for ${resource.title}`}
            glyph={Ellipsis}
            onPress={() => showMenu(resource)}
          />
        </Card>
      ),
      <EmptyState
        glyph={RESOURCE_GLYPHS.link}
        title="No resources yet"
        message="Keep links that open in a tap, and text that copies in one."
      />,
    ),
  };
}
