import { useEffect, useState } from 'react';

import { pollDevRoute } from '../preview/devApi';

export function useDevList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => pollDevRoute<Item[]>(path, setItems), [path]);
  return items;
}
