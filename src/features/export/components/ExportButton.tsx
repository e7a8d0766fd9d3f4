import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { ExportDialog, type ExportProps } from './ExportDialog';

export function ExportButton({ filter, count }: ExportProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (count === 0) {
    return null;
  }
  return (
    <>
      <Button
        kind="plain"
        icon="tray-arrow-down"
        label={t('exporting.open')}
        onPress={() => setIsOpen(true)}
      />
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
