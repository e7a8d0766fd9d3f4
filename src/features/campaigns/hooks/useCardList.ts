import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import { useConfirm, useDevice } from '../../../shared/hooks';

/** Edits a list shown as folded cards. The card last added or changed is the open one. */
export function useCardList<Item extends { id: string }>(
  items: Item[],
  onChange: (items: Item[]) => void,
) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { random } = useDevice();
  const [openId, setOpenId] = useState<string>();
  const without = (id: string) => items.filter(item => item.id !== id);

  return {
    openId,
    toggle: (id: string) => setOpenId(id === openId ? undefined : id),
    add(build: (id: string) => Item) {
      const item = build(random.uuid());
      setOpenId(item.id);
      onChange([...items, item]);
    },
    change(id: string, change: Partial<Item>) {
      setOpenId(id);
      onChange(
        items.map(item => (item.id === id ? { ...item, ...change } : item)),
      );
    },
    without,
    /** Asks first, unless nothing has been typed into the card. */
    async remove(id: string, wording: string) {
      const isWanted =
        !wording.trim() ||
        (await confirm({
          title: t('campaigns.deletePart'),
          message: wording,
          confirmLabel: t('common.delete'),
          kind: 'danger',
        }));
      if (isWanted) {
        onChange(without(id));
      }
    },
  };
}
