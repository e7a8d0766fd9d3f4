import { memo, type ReactNode } from 'react';
import { dequal } from 'dequal';
import { ListCard, type ListCardContent } from '../ui/ListCard';
import { TableRow, type Column } from './TableRow';

export interface RowLook<Item> {
  card(item: Item): ListCardContent;
  /** With columns, a desk shows dense rows in place of cards. */
  columns?: Column<Item>[];
  /** A checkbox for each row. */
  leading?(item: Item): ReactNode;
  onOpen(item: Item): void;
}

interface RecordRowProps<Item> extends RowLook<Item> {
  item: Item;
  isCurrent: boolean;
}

function CardOrTableRow<Item>({
  item,
  isCurrent,
  card,
  columns,
  leading,
  onOpen,
}: RecordRowProps<Item>) {
  const shared = { leading: leading?.(item), onPress: () => onOpen(item) };
  return columns ? (
    <TableRow item={item} columns={columns} {...shared} />
  ) : (
    <ListCard {...shared} {...card(item)} isCurrent={isCurrent} />
  );
}

/** Given stable functions, a row is drawn again only when its own record changes. */
export const RecordRow = memo(CardOrTableRow, dequal) as typeof CardOrTableRow;
