import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';
import type { BoundingBox, LatLon } from '../lib/geo/coordinates';

/** Styles use Mapbox's camelCase keys and literal values: no expressions, no filters. */
export type MapLayer =
  | {
      id: string;
      type: 'fill';
      style: {
        fillColor: string;
        fillOpacity: number;
        fillOutlineColor?: string;
      };
    }
  | {
      id: string;
      /** A flat fill whose opacity applies to the layer, so overlaps do not darken. */
      type: 'fillExtrusion';
      style: {
        fillExtrusionColor: string;
        fillExtrusionOpacity: number;
        fillExtrusionHeight: number;
        fillExtrusionVerticalGradient: false;
      };
    }
  | {
      id: string;
      type: 'line';
      style: {
        lineColor: string;
        lineWidth: number;
        lineCap: 'round' | 'butt';
        lineJoin: 'round';
      };
    };

/** One GeoJSON source and its layers. The object keeps its identity until it changes. */
export interface MapOverlay {
  id: string;
  shape: FeatureCollection;
  /** From the bottom. */
  layers: readonly MapLayer[];
  /** Receives `properties.id` of a feature tapped within a 44-point box. */
  onPressFeature?(featureId: string): void;
}

/** A view above all layers and labels. It takes no touches. */
export interface MapMarker {
  id: string;
  position: LatLon;
  /** The point of the view that lies on `position`. */
  anchor: 'center' | 'bottom';
  view: ReactElement;
}

/** Points along each edge that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Zoom levels are those of 512-point tiles. */
export type CameraTarget =
  | { type: 'center'; center: LatLon; zoom: number }
  | { type: 'bounds'; bounds: BoundingBox };

export interface CameraCommand {
  target: CameraTarget;
  padding: MapPadding;
  /** 0 jumps. */
  durationMs: number;
}

export interface MapViewport {
  /** The whole view, padding included. */
  bounds: BoundingBox;
  zoom: number;
}

/** Overlays, markers and the camera work in every state. Only 'ready' has a base map. */
export type BaseMapStatus =
  | 'ready'
  | 'tokenMissing'
  | 'tokenRefused'
  | 'unreachable';

export interface MapRendererProps {
  colorScheme: 'light' | 'dark';
  /** The first command applies without animation, then each new object once. */
  camera: CameraCommand;
  /** From the bottom, below the base map's labels. Ids and order never change while mounted. */
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  /** Points between the bottom edge and the attribution. */
  attributionInset: number;
  /** Called after the first layout, and whenever the camera comes to rest. */
  onViewportChange(viewport: MapViewport): void;
  /** Called when the user, not a command, moves the camera. */
  onUserMove?(): void;
  onLongPress?(position: LatLon): void;
  onStatusChange?(status: BaseMapStatus): void;
}

/** A north-up map without pitch that fills its parent. */
export type MapRenderer = ComponentType<MapRendererProps>;
