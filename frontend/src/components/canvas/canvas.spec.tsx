import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Canvas } from './canvas';
import { CanvasLabel } from './drawing';

const nodes = Array.from({ length: 300 }, (_, at) => ({
  id: `n${at}`,
  x: (at % 15) * 160,
  y: Math.floor(at / 15) * 160,
  radius: 26,
  color: '#448aff',
}));
const links = [
  {
    id: 'link',
    fromId: 'n0',
    toId: 'n1',
    color: '#000000',
    width: 2,
    opacity: 1,
    label: 'knows',
    hasArrow: true,
  },
];

it('on a phone, mounts only the nodes in view and does not render them again as the camera moves', async () => {
  jest.useFakeTimers();
  const renderNode = jest.fn(({ id }) => <CanvasLabel>{id}</CanvasLabel>);
  await render(
    <Canvas
      label="Map"
      {...{ nodes, links, renderNode }}
      onPressNode={jest.fn()}
      onPressLink={jest.fn()}
    />,
  );
  await fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await act(() => jest.advanceTimersByTime(100));
  expect(screen.getByLabelText('Map')).not.toBeBusy();
  expect(renderNode).not.toHaveBeenCalled();

  for (let press = 0; press < 5; press++)
    await fireEvent.press(screen.getByLabelText('Zoom in'));
  const rendered = renderNode.mock.calls.map(([{ id }]) => id);
  expect(rendered.length).toBeGreaterThan(0);
  expect(rendered.length).toBeLessThan(120);
  expect(new Set(rendered).size).toBe(rendered.length);
});
