import * as fc from 'fast-check';
import { contrast } from '@/domain/color';
import { colorsFor } from './tokens';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

it('keeps all text at WCAG AA for any accent', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('light', 'dark'),
      anyColor,
      (scheme, accent) => {
        const colors = colorsFor(scheme, accent);
        const pairs = [
          ['on-accent', 'accent'],
          ['danger', 'danger-soft'],
        ];
        for (const text of ['ink', 'muted', 'accent-ink', 'danger']) {
          for (const ground of [
            'background',
            'surface',
            'raised',
            'accent-soft',
          ])
            pairs.push([text, ground]);
        }
        expect(
          pairs.filter(
            ([text, ground]) => contrast(colors[text], colors[ground]) < 4.5,
          ),
        ).toEqual([]);
      },
    ),
    { numRuns: 500 },
  );
});
