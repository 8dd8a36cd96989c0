import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { Card } from '../../../components/Card';
import { DragHandle, moveItems } from '../../../components/DragHandle';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenList } from '../../../components/Screen/ScreenList';
import { MenuSheet } from '../../../components/Sheet/MenuSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useSetting } from '../../../hooks/useStore';
import type { DashboardCard } from '../../../types/settings';
import { CARD_TITLES } from '../cardTitles';
import { styles } from '../HomeScreen.styles';

export function DashboardEditor({ onDone }: { onDone(): void }): ReactElement {
  const run = useAction();
  const openSheet = useOpenSheet();
  const cards = useSetting('dashboardCards');
  const hasGoal = useSetting('weeklyGoalMin') > 0;

  const save = (arranged: DashboardCard[]): Promise<boolean> =>
    run(({ settings }) => settings.set('dashboardCards', arranged));
  const move = (from: number, to: number): Promise<boolean> =>
    save(reorderItems(cards, from, to));

  const rows = cards.map(({ type, visible }, index) => {
    const title = CARD_TITLES[type];
    const moves = moveItems(index, cards.length, move);
    const remark = visible
      ? type === 'weeklyGoal' && !hasGoal && 'Shows once you set a goal'
      : 'Hidden';
    return (
      <Card key={type} flush style={styles.editRow}>
        <View style={styles.editName}>
          <DragHandle
            name={title}
            onPress={() => openSheet(<MenuSheet title={title} items={moves} />)}
          />
          <View style={layout.lines}>
            <Text variant="row" tone={visible ? 'text' : 'muted'}>
              {title}
            </Text>
            {remark && (
              <Text variant="detail" tone="muted">
                {remark}
              </Text>
            )}
          </View>
        </View>
        <View style={layout.tightRow}>
          {moves.map(({ label, glyph, disabled, onPress }) => (
            <IconButton
              key={label}
              label={`${label}: ${title}`}
              glyph={glyph}
              disabled={disabled}
              onPress={onPress}
            />
          ))}
          <IconButton
            label={`${visible ? 'Hide' : 'Show'} ${title}`}
            glyph={visible ? Eye : EyeOff}
            tone={visible ? 'accent' : 'muted'}
            onPress={() =>
              save(
                cards.map(card =>
                  card.type === type ? { ...card, visible: !visible } : card,
                ),
              )
            }
          />
        </View>
      </Card>
    );
  });

  return (
    <Screen
      narrow
      eyebrow="Drag, move or hide cards"
      title="Edit dashboard"
      actions={[{ label: 'Done', glyph: Check, onPress: onDone }]}
    >
      <ScreenList rows={rows} onReorder={move} />
    </Screen>
  );
}
