export function replaceItem<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return items.map((current, currentIndex) =>
    currentIndex === index ? item : current,
  );
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_item, currentIndex) => currentIndex !== index);
}

export function insertItem<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
