import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Pressable } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { sizes, spacing } from '../../theme/tokens';
import { getStepActionProps } from './getStepActionProps';

/** Critically damped, so that a dropped row eases in without oscillating. */
const DROP_ANIMATION = { duration: 120, dampingRatio: 1 };
/** Leaves horizontal movement to swipeable rows, and lets iOS start a scroll first. */
const DRAG_ACTIVATION_DISTANCE = 20;
/** In viewport heights. Each mounted row is rendered again after a move. */
const WINDOW_SIZE = 5;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', step: -1 },
  { name: 'moveDown', label: 'Move down', step: 1 },
];

export interface ReorderableRow<Item> {
  item: Item;
  index: number;
  isDragged: boolean;
  dragHandle: ReactNode;
}

interface ReorderableListProps<Item> {
  testID: string;
  items: Item[];
  getItemName: (item: Item) => string;
  renderRow: (row: ReorderableRow<Item>) => ReactNode;
  onMove: (item: Item, toIndex: number) => void;
  contentStyle: StyleProp<ViewStyle>;
}

export function ReorderableList<Item extends { id: string }>({
  testID,
  items,
  getItemName,
  renderRow,
  onMove,
  contentStyle,
}: ReorderableListProps<Item>): ReactNode {
  // The list needs the new order in the render that ends the drag; `items` follows one tick later.
  const [drop, setDrop] = useState<{ before: Item[]; after: Item[] }>();
  if (drop && drop.before !== items) {
    setDrop(undefined);
  }
  const orderedItems = drop?.after ?? items;

  function renderDragHandle(
    item: Item,
    index: number,
    startDrag: () => void,
  ): ReactNode {
    return (
      <Pressable
        role="button"
        accessibilityLabel={`Reorder ${getItemName(item)}`}
        testID="drag-handle"
        {...getStepActionProps(MOVE_ACTIONS, index, items.length, toIndex =>
          onMove(item, toIndex),
        )}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textSecondary" />
      </Pressable>
    );
  }

  return (
    <DraggableFlatList
      testID={testID}
      data={orderedItems}
      keyExtractor={item => item.id}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      windowSize={WINDOW_SIZE}
      containerStyle={styles.container}
      contentContainerStyle={[styles.content, contentStyle]}
      onDragEnd={({ data, from, to }) => {
        const item = orderedItems[from];
        if (item && from !== to) {
          setDrop({ before: items, after: data });
          onMove(item, to);
        }
      }}
      renderItem={({ item, getIndex, drag, isActive }) => {
        const index = getIndex() ?? 0;
        return renderRow({
          item,
          index,
          isDragged: isActive,
          dragHandle: renderDragHandle(item, index, drag),
        });
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
