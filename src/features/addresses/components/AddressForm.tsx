import { useTranslation } from '../../../i18n/language';
import type { AddressDetails } from '../../../services/database/queries/address.queries';
import {
  ActionBar,
  Banner,
  Button,
  Columns,
  Row,
  ScrollScreen,
  Section,
  Text,
  TextField,
} from '../../../shared/components';
import { DoNotContactBanner } from '../../attempts';
import type { AddressField } from '../addressForm.utils';
import { useAddressEditor } from '../hooks/useAddressEditor';
import { CustomerCard } from './CustomerCard';

interface AddressFormProps {
  details?: AddressDetails;
}

export function AddressForm({ details }: AddressFormProps) {
  const { t } = useTranslation();
  const editor = useAddressEditor(details);
  const { form, errors, save, remove } = editor;

  const bind = (field: AddressField) => ({
    label: t(`addresses.fields.${field}`),
    value: form.texts[field],
    error: errors[field],
    onChangeText: (text: string) => editor.changeText(field, text),
  });

  return (
    <ScrollScreen
      title={t(details ? 'addresses.edit' : 'addresses.new')}
      refusals={editor.refusals}
      hasUnsavedChanges={editor.isChanged}
      footer={
        <>
          <Banner tone="danger" message={save.error ?? remove.error} />
          <ActionBar>
            <Button
              isMain
              label={t('addresses.save')}
              isBusy={save.isBusy}
              onPress={save.run}
            />
          </ActionBar>
        </>
      }
    >
      {details && <DoNotContactBanner address={details.address} />}
      <Section title={t('addresses.address')}>
        <Columns>
          <TextField isRequired {...bind('street')} />
          <Columns narrowest={130}>
            <TextField isRequired {...bind('number')} />
            <TextField {...bind('unit')} />
          </Columns>
        </Columns>
        <Columns>
          <TextField isRequired {...bind('postcode')} />
          <TextField isRequired {...bind('city')} />
        </Columns>
        <TextField
          multiline
          hint={t('addresses.accessHint')}
          {...bind('accessNotes')}
        />
        <Columns narrowest={130}>
          <TextField keyboardType="numbers-and-punctuation" {...bind('lat')} />
          <TextField keyboardType="numbers-and-punctuation" {...bind('lng')} />
        </Columns>
      </Section>
      <Section title={t('addresses.customers')}>
        {form.customers.length === 0 && (
          <Text isQuiet>{t('addresses.noCustomers')}</Text>
        )}
        {form.customers.map((customer, index) => (
          <CustomerCard
            key={customer.id}
            customer={customer}
            place={index + 1}
            isSaved={
              details?.customers.some(({ id }) => id === customer.id) ?? false
            }
            errors={{
              name: errors[`customers.${index}.name`],
              phone: errors[`customers.${index}.phone`],
            }}
            onChange={fields => editor.changeCustomer(customer.id, fields)}
            onRemove={() => editor.removeCustomer(customer.id)}
          />
        ))}
        <Row>
          <Button
            kind="outline"
            icon="plus"
            label={t('addresses.addCustomer')}
            onPress={editor.addCustomer}
          />
        </Row>
      </Section>
      {details && (
        <Row>
          <Button
            kind="danger"
            icon="delete-outline"
            label={t('addresses.deletion.action')}
            isDisabled={details.taskCount > 0}
            onPress={remove.run}
          />
          {details.taskCount > 0 && (
            <Text variant="detail" isQuiet>
              {t('errors.address_in_use')}
            </Text>
          )}
        </Row>
      )}
    </ScrollScreen>
  );
}
