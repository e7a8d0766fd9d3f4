import type { TFunction } from 'i18next';
import { doorLine, townLine } from '../../../../domain/address';
import type { AddressRow } from '../../../services/database/queries/address.queries';
import { Chip, type ListCardContent } from '../../../shared/components';

export function addressCard(row: AddressRow, t: TFunction): ListCardContent {
  return {
    icon: 'home-outline',
    title: doorLine(row),
    detail: [townLine(row), row.customerNames].filter(Boolean).join(' · '),
    marks: row.doNotContact === 1 && (
      <Chip
        tone="ended"
        icon="cancel"
        label={t('terms.attemptResult.DoNotContact')}
      />
    ),
  };
}
