/** The list without the item if it has it, and with it at the end if not. */
export const toggled = <Item>(list: readonly Item[], item: Item): Item[] =>
  list.includes(item) ? list.filter(each => each !== item) : [...list, item];
