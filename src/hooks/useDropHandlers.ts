import { useRef } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

interface DropHandlers {
  onDragEnd: (event: ReorderableListReorderEvent) => void;
  onReorder: () => void;
}

/** Longer than the list's drop animation. */
const DROP_TIMEOUT_MS = 400;

/**
 * Returns `ReorderableList` props that call `onMove` once for each drop. The
 * list omits `onReorder` when an item is released exactly at its new offset,
 * because no animation runs, so a timeout completes that drop.
 */
export function useDropHandlers<Item>(
  items: Item[],
  onMove: (item: Item, index: number) => void,
): DropHandlers {
  const pendingDrop = useRef<{ item: Item; index: number }>(undefined);

  function completeDrop(): void {
    const drop = pendingDrop.current;
    pendingDrop.current = undefined;
    if (drop) {
      onMove(drop.item, drop.index);
    }
  }

  function startDrop(from: number, to: number): void {
    const item = items[from];
    if (item && from !== to) {
      pendingDrop.current = { item, index: to };
      setTimeout(completeDrop, DROP_TIMEOUT_MS);
    }
  }

  return {
    onDragEnd: ({ from, to }) => {
      'worklet';
      scheduleOnRN(startDrop, from, to);
    },
    onReorder: completeDrop,
  };
}
