import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import { Button, IconButton } from '../../../shared/components';
import { useIsDesk } from '../../../shared/hooks';
import { ExportDialog, type ExportProps } from './ExportDialog';

export function ExportButton({ filter, count }: ExportProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isDesk = useIsDesk();
  if (count === 0) {
    return null;
  }
  const button = {
    icon: 'tray-arrow-down',
    label: t('exporting.open'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isDesk ? (
        <Button kind="plain" {...button} />
      ) : (
        <IconButton {...button} />
      )}
      {isOpen && (
        <ExportDialog
          filter={filter}
          count={count}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
