import type { Area, Position } from '@nightlife/contract';
import type { ReactElement } from 'react';
import type { Camera, Size } from '@/utils/mapCamera';

export interface MapMarker extends Position {
  key: string;
  /** Drawn centred on the position. */
  view: ReactElement;
  label: string;
  selected?: boolean;
  onPress?: () => void;
}

/** What the Google map and the drawn map both take. */
export interface CanvasProps {
  camera: Camera;
  size: Size;
  /** Without it the map is a picture, and lets touches through. */
  onCameraChange?: (camera: Camera) => void;
  markers: MapMarker[];
  /** Where distances are measured from, and how far a search reaches. */
  origin: Position & Partial<Area>;
  /** Spots with nightlife, which light up the drawn map. */
  lights?: Position[];
  /** How much of the foot is covered, so that Google's logo can stay clear of it. */
  coveredBelow?: number;
}
