import { useCallback, useEffect, useState } from 'react';
import { loadProducts } from '../../actions/billing';
import { useActionContext } from '../../context/services';
import type { BillingProduct } from '../../services/billing';

/** `products` is `null` while loading, and empty after a failure. */
export function useProducts(): { products: BillingProduct[] | null; reloadProducts(): void } {
  const context = useActionContext();
  const [products, setProducts] = useState<BillingProduct[] | null>(null);

  const reloadProducts = useCallback(() => {
    setProducts(null);
    loadProducts(context).then(result => setProducts(Array.isArray(result) ? result : []));
  }, [context]);

  useEffect(reloadProducts, [reloadProducts]);

  return { products, reloadProducts };
}
