import { kmBetween } from '@nightlife/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsOf } from './cells';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);

const centres = fc.record({
  lat: fc.oneof(between(-90, 90), between(89, 90), between(-1, 1)),
  lng: fc.oneof(between(-180, 180), between(179, 180)),
  radiusKm: between(1, 50),
});

function travel({ lat, lng }, km, bearing) {
  const [from, arc] = [(lat * Math.PI) / 180, km / 6371];
  const to = Math.asin(
    Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(bearing),
  );
  const east = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(from),
    Math.cos(arc) - Math.sin(from) * Math.sin(to),
  );
  return { lat: (to * 180) / Math.PI, lng: ((lng + (east * 180) / Math.PI + 540) % 360) - 180 };
}

test('an area takes in all within its radius and nothing 16 km beyond, at the poles and date line too', () => {
  fc.assert(
    fc.property(centres, between(-3, 19), between(0, 7), (area, beyond, bearing) => {
      const spot = travel(area, Math.max(0, area.radiusKm + beyond), bearing);
      const km = kmBetween(area, spot);
      const cells = cellsOf(area);
      if (km <= area.radiusKm) expect(cells).toContain(cellOf(spot));
      if (km > area.radiusKm + 16) expect(cells).not.toContain(cellOf(spot));
      expect(cells.length).toBeLessThan(130);
    }),
    { seed: 3, numRuns: 3000 },
  );
});
