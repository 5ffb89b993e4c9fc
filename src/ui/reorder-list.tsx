import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { haptics } from '@/platform/haptics';

import { announce } from './announce';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { space, TARGET } from './tokens';

export interface ReorderItem {
  key: string;
  title: string;
  detail?: string;
  /** Makes it a heading, which others move past but which can't be moved itself. */
  heading?: ReactNode;
  actions?: ReactNode;
}

interface ReorderListProps {
  items: ReorderItem[];
  /** Resolves to whether the move was saved. */
  onMove: (from: number, to: number) => Promise<boolean>;
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  row: {
    minHeight: 56,
    gap: 0,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  handle: { width: TARGET, height: 56, justifyContent: 'center' },
  words: { minWidth: 96 },
}));

/** A list put in order by dragging, or by arrows for a keyboard or a screen reader. */
export function ReorderList({ items, onMove }: ReorderListProps): ReactElement {
  const styles = useStyles();
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dropped order by itself, so a move that wasn't saved needs a new grid.
  const [refusals, setRefusals] = useState(0);
  const first = items[0]?.heading ? 1 : 0;

  async function move(from: number, to: number): Promise<void> {
    if (from === to) return;
    haptics.tick();
    if (!(await onMove(from, to))) return setRefusals((count) => count + 1);
    announce(`Moved ${items[from]?.title} ${to < from ? 'above' : 'below'} ${items[to]?.title}`);
  }

  function renderItem({ item, index }: { item: ReorderItem; index: number }): ReactElement {
    if (item.heading)
      return (
        <Sortable.Handle mode={index === 0 ? 'fixed-order' : 'non-draggable'}>{item.heading}</Sortable.Handle>
      );
    return (
      <Row wrap style={styles.row}>
        <Sortable.Handle>
          <View testID={`Drag ${item.title}`} style={styles.handle}>
            <Icon shape={GripVertical} tone="muted" />
          </View>
        </Sortable.Handle>
        <Column grow style={styles.words}>
          <Text variant="strong">{item.title}</Text>
          {item.detail ? (
            <Text variant="caption" tone="muted">
              {item.detail}
            </Text>
          ) : null}
        </Column>
        <IconButton
          label={`Move ${item.title} up`}
          icon={ArrowUp}
          disabled={index === first}
          onPress={() => void move(index, index - 1)}
        />
        <IconButton
          label={`Move ${item.title} down`}
          icon={ArrowDown}
          disabled={index === items.length - 1}
          onPress={() => void move(index, index + 1)}
        />
        {item.actions}
      </Row>
    );
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Animated.ScrollView ref={scrollable} contentContainerStyle={styles.content}>
        {items.length > 0 && (
          <Sortable.Grid
            key={refusals}
            customHandle
            data={items}
            keyExtractor={(item) => item.key}
            renderItem={renderItem}
            scrollableRef={scrollable}
            dragActivationDelay={0}
            activeItemScale={1.02}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            onDragStart={haptics.tick}
            onDragEnd={({ fromIndex, toIndex }) => void move(fromIndex, toIndex)}
          />
        )}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
