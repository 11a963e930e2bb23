import {
  forceCollide,
  forceLink,
  forceManyBody,
  forceSimulation,
  forceX,
  forceY,
  type SimulationNodeDatum,
} from 'd3-force';
import type { Point } from '../canvas/camera';

type Body = SimulationNodeDatum & { id: string };

/** The room that a node and its name need. */
const PERSONAL_SPACE = 46;

/** Places the ends of some links, given strongest first. The same links always give the same picture. */
export function layOutGraph(
  links: [string, string][],
  { isCramped = false } = {},
): Map<string, Point> {
  const bodies: Body[] = [...new Set(links.flat())].map((id) => ({ id }));
  const springs = links.map(([source, target]) => ({ source, target }));
  const ticks = bodies.length > 100 ? 60 : 120;
  forceSimulation(bodies)
    .stop()
    .alphaDecay(1 - 0.005 ** (1 / ticks))
    .force(
      'link',
      forceLink<Body, (typeof springs)[number]>(springs)
        .id(({ id }) => id)
        .distance((_, rank) => 105 + (45 * rank) / links.length),
    )
    .force('apart', forceManyBody().strength(-420).theta(1.2))
    .force('room', forceCollide(PERSONAL_SPACE).iterations(2))
    // Pulled harder from the sides, so that the picture is upright like a phone. A cramped canvas is wider than tall.
    .force('x', forceX().strength(isCramped ? 0.14 : 0.24))
    .force('y', forceY().strength(isCramped ? 0.24 : 0.07))
    .tick(ticks);
  // A small graph has room for longer lines, which carry their figures.
  const spread = isCramped
    ? 1
    : Math.max(1, Math.min(2, Math.sqrt(12 / bodies.length)));
  return new Map(
    bodies.map(({ id, x = 0, y = 0 }) => [
      id,
      { x: x * spread, y: y * spread },
    ]),
  );
}
