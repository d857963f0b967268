import type { Place, Position } from '@nightlife/contract';

export interface Places {
  /** Cities and postcodes that match what was typed, the likeliest first. */
  search(typed: string, limit: number): Promise<Place[]>;
  /** For each position, the town that people would say it is in. */
  townsAt(positions: Position[]): Promise<(Place | null)[]>;
}
