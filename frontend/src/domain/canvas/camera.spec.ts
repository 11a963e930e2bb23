import * as fc from 'fast-check';
import { fitCamera, isInView, toDrawing, zoomAt } from './camera';
import { curvesOf, linkAt, nodeAt } from './shapes';

const VIEW = { width: 320, height: 400 };
const coordinate = fc.integer({ min: -1e6, max: 1e6 });
const anyNodes = fc.array(
  fc.record({ x: coordinate, y: coordinate, radius: fc.nat(50) }),
  { minLength: 1 },
);

test('a fitted camera shows every node, and zooming keeps the focus in place', () =>
  fc.assert(
    fc.property(
      anyNodes,
      fc.nat(320),
      fc.constantFrom(0.001, 0.5, 2, 1000),
      (nodes, x, factor) => {
        const camera = fitCamera(nodes, VIEW);
        expect(nodes.every((node) => isInView(camera, VIEW, node))).toBe(true);
        const focus = { x, y: 100 };
        expect(toDrawing(zoomAt(camera, focus, factor), focus).x).toBeCloseTo(
          toDrawing(camera, focus).x,
          3,
        );
      },
    ),
  ));

test('two links between the same nodes can each be tapped, and a far node keeps a thumb-sized target', () => {
  const nodes = [
    { id: 'a', x: 0, y: 0, radius: 20 },
    { id: 'b', x: 300, y: 0, radius: 20 },
  ];
  const curves = curvesOf(nodes, [
    { id: 'there', fromId: 'a', toId: 'b' },
    { id: 'back', fromId: 'b', toId: 'a' },
  ]);
  expect(curves.map(({ middle }) => linkAt(curves, middle, 1)?.id)).toEqual([
    'there',
    'back',
  ]);
  expect(nodeAt(nodes, { x: -80, y: 0 }, 1)).toBeUndefined();
  expect(nodeAt(nodes, { x: -80, y: 0 }, 0.25)?.id).toBe('a');
});
