import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormCheckbox, FormChoicePills, FormDateField, FormSwitchRow, FormTextField } from '@/components/FormFields';
import { priceSchema } from '@/lib/fieldSchemas';
import { renderWithServices } from '@test/render';

const formSchema = z.object({
  price: priceSchema,
  vatRate: z.number(),
  expiresOn: z.string().nullable(),
  isUrgent: z.boolean(),
  isApproved: z.boolean(),
});
const VAT_OPTIONS = [10, 20].map((value) => ({ value, label: `${value} %` }));

function ExampleForm({ onSubmit }: { onSubmit: (values: z.output<typeof formSchema>) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { price: '0', vatRate: 10, expiresOn: '2027-02-08', isUrgent: false, isApproved: false },
  });

  return (
    <>
      <FormTextField control={control} name="price" label="Prix" help="Hors taxes" />
      <FormChoicePills control={control} name="vatRate" label="TVA" options={VAT_OPTIONS} />
      <FormDateField control={control} name="expiresOn" label="Expire le" clearable />
      <FormSwitchRow control={control} name="isUrgent" label="Dépannage urgent" />
      <FormCheckbox control={control} name="isApproved" label="Bon pour accord" />
      <Button label="Valider" onPress={handleSubmit(onSubmit)} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  await renderWithServices(<ExampleForm onSubmit={onSubmit} />);
  const submitButton = await screen.findByRole('button', { name: 'Valider' });

  async function submitForm() {
    await userEvent.press(submitButton);
    return onSubmit.mock.lastCall?.[0];
  }

  return { submitForm };
}

it('submits a typed price as cents', async () => {
  const { submitForm } = await renderForm();

  await userEvent.paste(screen.getByLabelText('Prix'), '1 200,5');

  expect(await submitForm()).toMatchObject({ price: 120050 });
});

it('replaces the help of an invalid field with its error', async () => {
  const { submitForm } = await renderForm();

  await userEvent.paste(screen.getByLabelText('Prix'), '1.200');
  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/ambigu/);
  expect(screen.queryByText('Hors taxes')).not.toBeOnTheScreen();
});

it.each([
  ['radio', '20 %', { vatRate: 20 }],
  ['switch', 'Dépannage urgent', { isUrgent: true }],
  ['checkbox', 'Bon pour accord', { isApproved: true }],
  ['button', 'Effacer la date', { expiresOn: null }],
])('after a press on the %s "%s", submits %j', async (role, name, expected) => {
  const { submitForm } = await renderForm();

  await userEvent.press(screen.getByRole(role, { name }));

  expect(await submitForm()).toMatchObject(expected);
});

it('submits a picked date', async () => {
  const { submitForm } = await renderForm();

  await userEvent.press(screen.getByRole('button', { name: 'Expire le, 8 février 2027' }));
  await fireEvent.changeText(screen.getByLabelText('Expire le'), '2027-03-01');

  expect(await submitForm()).toMatchObject({ expiresOn: '2027-03-01' });
});
