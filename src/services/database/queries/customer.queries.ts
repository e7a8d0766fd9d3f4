import { workConcerning } from '../../../../domain/erasure';
import type { Reader } from '../database.service';
import { findByField, findChildren, findRecord } from './record.queries';

export type CustomerFile = NonNullable<
  Awaited<ReturnType<typeof findCustomerFile>>
>;

/** All that is held on a customer. The visits come newest first, each with its form. */
export async function findCustomerFile(reader: Reader, customerId: string) {
  const customer = await findRecord(reader, 'customers', customerId);
  const address = await findRecord(reader, 'addresses', customer?.addressId);
  if (!customer || !address) {
    return undefined;
  }
  const { tasks, visits: allVisits } = workConcerning(customerId, {
    tasks: await findChildren(reader, 'tasks', address.id),
    visits: await findChildren(reader, 'visits', address.id),
  });
  // Someone else may have answered the door, and their visit is not this customer's to see.
  const visits = allVisits
    .filter(visit => (visit.customerId ?? customerId) === customerId)
    .sort((one, other) => other.submittedAt.localeCompare(one.submittedAt));
  const [followUps, attempts, campaigns, templates] = await Promise.all([
    findChildren(reader, 'followUps', address.id),
    findChildren(reader, 'attempts', address.id),
    findByField(
      reader,
      'campaigns',
      'id',
      [...tasks, ...visits].map(({ campaignId }) => campaignId),
    ),
    findByField(
      reader,
      'templates',
      'id',
      visits.map(({ templateId }) => templateId),
    ),
  ]);
  const campaignOf = ({ campaignId }: { campaignId: string }) =>
    campaigns.find(({ id }) => id === campaignId)?.name ?? '';

  return {
    customer,
    address,
    tasks: tasks.map(task => ({ task, campaign: campaignOf(task) })),
    visits: visits.flatMap(visit => {
      const template = templates.find(({ id }) => id === visit.templateId);
      return template ? { visit, template, campaign: campaignOf(visit) } : [];
    }),
    followUps: followUps.filter(({ visitId }) =>
      visits.some(({ id }) => id === visitId),
    ),
    attempts: attempts.filter(({ taskId }) =>
      tasks.some(({ id }) => id === taskId),
    ),
  };
}

export function findErasure(reader: Reader, customerId: string) {
  return findRecord(reader, 'erasures', customerId);
}
