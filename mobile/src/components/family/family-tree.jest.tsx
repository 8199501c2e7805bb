import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import FamilyTree from './family-tree';

it('draws the tree on a phone, and opens a tapped relative', () => {
  const push = jest.spyOn(router, 'push').mockImplementation(() => {});
  const pets = [
    { id: 'quill', name: 'Quill', generation: 0 },
    { id: 'fern', name: 'Fern', generation: -1 },
  ];
  render(<FamilyTree family={{ pets, links: [{ fromPetId: 'fern', toPetId: 'quill', relation: 'parent_of' }] }} />);
  fireEvent(screen.getByTestId('family-tree'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Fern, Parent' }));
  expect(push).toHaveBeenCalledWith('/pet/fern');
});
