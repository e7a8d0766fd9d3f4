import { useEffect, useState } from 'react';
import { useAccount, useDevice } from '../../../shared/hooks';
import { listViewSchema, type ListView } from '../filter.utils';

/** This user's filters and order, kept from one start to the next. Undefined while they load. */
export function useListView(): [
  ListView | undefined,
  (change: ListView) => void,
] {
  const { settings } = useDevice();
  const key = `myTasks:${useAccount().user.id}`;
  const [view, setView] = useState<ListView>();

  useEffect(() => {
    settings
      .getItem(key)
      .then(text => listViewSchema.parse(JSON.parse(text ?? '{}')))
      // A setting that cannot be read must not keep an agent from their list.
      .then(setView, () => setView({}));
  }, [settings, key]);

  function changeView(change: ListView) {
    const next = { ...view, ...change };
    setView(next);
    settings.setItem(key, JSON.stringify(next)).catch(console.error);
  }

  return [view, changeView];
}
