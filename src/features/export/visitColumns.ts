import type { TFunction } from 'i18next';
import type {
  ExportedVisit,
  ExportScope,
} from '../../services/database/queries/export.queries';
import { momentCell } from './cell.utils';
import type { Column, ReadCell } from './export.types';

/** What the agent noted at the door reaches the customer's record only when the visit is accepted. */
function contactOf(row: ExportedVisit, field: 'name' | 'phone') {
  const { review, household } = row.visit;
  const noted = review === 'Accepted' ? undefined : household;
  return noted?.[field] ?? row[field];
}

/** The columns that every export has. */
export function visitColumns({ names }: ExportScope, t: TFunction): Column[] {
  const titles = t('exporting.columns', { returnObjects: true });
  const terms = t('terms', { returnObjects: true });
  const followUpStates = t('exporting.followUpStatus', { returnObjects: true });
  const yes = t('common.yes');

  const cells: Record<keyof typeof titles, ReadCell> = {
    campaign: ({ visit }) => names.get(visit.campaignId),
    submitted: ({ visit }) => momentCell(visit.submittedAt),
    agent: ({ visit }) => names.get(visit.agentId),
    review: ({ visit }) => terms.reviewState[visit.review],
    street: row => row.street,
    number: row => row.number,
    unit: row => row.unit,
    postcode: row => row.postcode,
    city: row => row.city,
    doNotContact: row => (row.doNotContact ? yes : undefined),
    customer: row => contactOf(row, 'name'),
    phone: row => contactOf(row, 'phone'),
    connection: ({ connectionStatus }) =>
      connectionStatus && terms.connectionStatus[connectionStatus],
    outcomeCode: ({ visit }) => visit.outcomeCode,
    outcome: ({ visit }) => visit.outcomeLabel,
    tier: ({ visit }) => visit.serviceTier,
    notes: ({ visit }) => visit.notes,
    followUp: ({ visit: { followUp } }) =>
      followUp && terms.followUpType[followUp.type],
    followUpDue: ({ visit: { followUp } }) =>
      followUp && { date: followUp.dueDate },
    followUpNote: ({ visit }) => visit.followUp?.note,
    followUpStatus: ({ followUpStatus }) =>
      followUpStatus && followUpStates[followUpStatus],
    consentBy: ({ visit }) =>
      visit.consents.find(({ accepted }) => accepted)?.givenBy,
    signedBy: ({ visit }) => visit.signature?.signerName,
    erased: ({ visit }) => momentCell(visit.erasedAt),
    formVersion: ({ visit }) => visit.templateVersion,
    reference: ({ visit }) => visit.id,
  };
  return Object.entries(cells).map(([name, read]) => [
    titles[name as keyof typeof titles],
    read,
  ]);
}
