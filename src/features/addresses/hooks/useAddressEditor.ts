import { useState } from 'react';
import { dequal } from 'dequal/lite';
import * as z from 'zod';
import { addressSchema } from '../../../../domain/address';
import { customerSchema, type Customer } from '../../../../domain/customer';
import type { Intent } from '../../../../domain/operations';
import { useTranslation } from '../../../i18n/language';
import type { AddressDetails } from '../../../services/database/queries/address.queries';
import {
  useAccount,
  useAction,
  useConfirm,
  useDevice,
  useFieldErrors,
  useGoBack,
  useLeaveGuard,
  useParams,
  useToast,
} from '../../../shared/hooks';
import {
  intentsOfEdit,
  toAddress,
  toFormValues,
  type AddressField,
} from '../addressForm.utils';

const formSchema = addressSchema.extend({ customers: z.array(customerSchema) });

export function useAddressEditor(details: AddressDetails | undefined) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { random } = useDevice();
  const { newId } = useParams<'AddressEditor'>();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const toast = useToast();
  const findErrors = useFieldErrors();

  const [initial] = useState(() =>
    toFormValues(details?.address.id ?? newId ?? random.uuid(), details),
  );
  const [form, setForm] = useState(initial);
  const [refusals, setRefusals] = useState(0);
  const errors = findErrors(formSchema, {
    ...toAddress(form),
    customers: form.customers,
  });
  const isChanged = !dequal(initial, form);
  const release = useLeaveGuard(isChanged);

  async function finish(intents: Intent[], message: string) {
    await outbox.commit(intents);
    release();
    toast({ message });
    goBack();
  }

  const save = useAction(async () => {
    if (Object.keys(errors).length > 0) {
      setRefusals(refusals + 1);
    } else {
      await finish(
        intentsOfEdit(details && initial, form),
        t('addresses.saved'),
      );
    }
  });

  const remove = useAction(async () => {
    const isSure = await confirm({
      title: t('addresses.deletion.title'),
      message: t('addresses.deletion.message'),
      confirmLabel: t('common.delete'),
      kind: 'danger',
    });
    if (isSure) {
      await finish(
        [{ entity: 'address', action: 'delete', payload: { id: form.id } }],
        t('addresses.deletion.done'),
      );
    }
  });

  const editCustomers = (edit: (customers: Customer[]) => Customer[]) =>
    setForm(current => ({ ...current, customers: edit(current.customers) }));

  return {
    form,
    errors: refusals > 0 ? errors : {},
    refusals,
    isChanged,
    save,
    remove,
    changeText: (field: AddressField, text: string) =>
      setForm(current => ({
        ...current,
        texts: { ...current.texts, [field]: text },
      })),
    addCustomer() {
      const blank: Customer = {
        id: random.uuid(),
        addressId: form.id,
        name: '',
        phone: '',
        connectionStatus: 'None',
      };
      editCustomers(customers => [...customers, blank]);
    },
    changeCustomer: (id: string, fields: Partial<Customer>) =>
      editCustomers(customers =>
        customers.map(customer =>
          customer.id === id ? { ...customer, ...fields } : customer,
        ),
      ),
    removeCustomer: (id: string) =>
      editCustomers(customers =>
        customers.filter(customer => customer.id !== id),
      ),
  };
}
