import type { MapView } from '@core/geo/mapView';
import type { Position } from '@core/geo/position';
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, GeoJSON } from 'geojson';
import type { ReactNode } from 'react';

import type { ChartAssetUrls, OverlayLevel } from './chartStyle';

export const MAX_ZOOM = 14;
export const CAMERA_ANIMATION_MS = 400;

/** Without `zoom`, the map keeps its current zoom. */
export type CameraTarget = Pick<MapView, 'center'> & Partial<MapView>;

export interface MapSurfaceProps {
  /** Must keep its identity between renders: a new style reloads the map. */
  buildStyle: (urls: ChartAssetUrls) => StyleSpecification;
  initialView: MapView;
  /** The camera moves whenever this changes. Pass null while the user controls the camera. */
  cameraTarget?: CameraTarget | null;
  isPanEnabled?: boolean;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Called when the user starts to move the camera. */
  onUserMove?: () => void;
  /** Called when the camera stops, whatever moved it. */
  onViewChange?: (view: MapView) => void;
  onLoadFailure: () => void;
  /** `MapOverlay` and `MapImages` elements, or components that render them. */
  children?: ReactNode;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** One GeoJSON source with its layers, bottom first. */
export interface MapOverlayProps {
  id: string;
  level: OverlayLevel;
  data: GeoJSON;
  layers: OverlayLayer[];
  cluster?: { radius: number; maxZoom: number; minPointCount: number };
  /** Receives every feature under the finger. The map's `onPress` is then not called. */
  onPress?: (features: Feature[]) => void;
}

export interface MapImagesProps {
  /** Maps each `icon-image` name to a required PNG asset. */
  images: Record<string, number>;
}
