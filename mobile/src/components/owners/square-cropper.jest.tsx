import { fireEvent, render, screen } from '@testing-library/react-native';
import { SquareCropper } from './square-cropper';

const fingersAt = (...points) => ({ nativeEvent: { touches: points.map(([pageX, pageY]) => ({ pageX, pageY })) } });

it('drags with one finger and zooms with two, without a jump when one lands or lifts', () => {
  const onMove = jest.fn();
  const photo = { uri: 'file:///me.jpg', width: 800, height: 600 };
  render(<SquareCropper photo={photo} window={{ left: 100, top: 0, side: 600 }} onMove={onMove} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 280, height: 200 } } });
  const touch = (name, ...points) => fireEvent(screen.getByRole('img'), `responder${name}`, fingersAt(...points));

  touch('Start', [50, 50]);
  touch('Move', [100, 30]);
  touch('Start', [100, 30], [140, 30]);
  touch('Move', [80, 30], [160, 30]);
  touch('End', [80, 30]);
  touch('Move', [80, 30]);

  expect(onMove.mock.calls.flat()).toEqual([
    { right: 0.25, down: -0.1, zoom: 1 },
    { right: 0, down: 0, zoom: 2 },
  ]);
});
