import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useFormatter } from '../../context/formatter';

const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  children(visibleItems: Item[]): ReactNode;
}

/** Renders the first of `items`, with a button that reveals more. */
export function PagedList<Item>({ items, initialCount, children }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          label={t('spreadsheet.showMore', { total: formatNumber(items.length - visibleCount) })}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
