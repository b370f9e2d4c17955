import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { StackPage } from '@/components/StackPage';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { renderWithServices } from '@test/render';

const Stack = createNativeStackNavigator<RootStackParamList>();

function ListScreen({ navigation }: RootScreenProps<'Tabs'>) {
  return <Button label="Ajouter" onPress={() => navigation.navigate('ClientForm')} />;
}

function DirtyFormScreen({ navigation }: RootScreenProps<'ClientForm'>) {
  const { allowNavigation } = useUnsavedChangesGuard(true);

  function saveForm() {
    allowNavigation();
    navigation.goBack();
  }

  return <StackPage title="Nouveau client" footer={<Button label="Enregistrer" onPress={saveForm} />} />;
}

async function renderDirtyForm() {
  await renderWithServices(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ListScreen} />
      <Stack.Screen name="ClientForm" component={DirtyFormScreen} />
    </Stack.Navigator>,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Ajouter' }));
  return screen.findByRole('heading', { name: 'Nouveau client' });
}

it('stays on the screen when the user declines to discard changes', async () => {
  const heading = await renderDirtyForm();

  await userEvent.press(screen.getByRole('button', { name: 'Retour' }));
  await userEvent.press(screen.getByRole('button', { name: 'Continuer la saisie' }));

  expect(heading).toBeOnTheScreen();
});

it('leaves the screen when the user agrees to discard changes', async () => {
  const heading = await renderDirtyForm();

  await userEvent.press(screen.getByRole('button', { name: 'Retour' }));
  await userEvent.press(screen.getByRole('button', { name: 'Abandonner' }));

  await waitFor(() => expect(heading).not.toBeOnTheScreen());
});

it('leaves without confirmation after allowNavigation', async () => {
  const heading = await renderDirtyForm();

  await userEvent.press(screen.getByRole('button', { name: 'Enregistrer' }));

  await waitFor(() => expect(heading).not.toBeOnTheScreen());
});
