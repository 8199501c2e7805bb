import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import * as rootLayout from '@/app/_layout';
import { reportCrash } from '@/lib/device/crashes';

jest.mock('@/lib/device/crashes');

function Broken() {
  throw new Error('Boom');
}

it('reports a screen that throws, and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  renderRouter(
    { _layout: rootLayout, '(entry)/sign-in': () => <Text>Working</Text>, '(entry)/magic': Broken },
    { initialUrl: '/sign-in' },
  );
  await screen.findByText('Working');
  act(() => router.push('/magic'));

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(reportCrash).toHaveBeenCalledWith(new Error('Boom'));
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen).toHavePathname('/sign-in');
});
