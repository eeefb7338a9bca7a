export interface OsmPoint {
  lat: number;
  lon: number;
}

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode extends OsmPoint {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids, parallel to `geometry`. */
  nodes: number[];
  geometry: OsmPoint[];
  tags?: OsmTags;
}

interface OsmRelationMember {
  type: string;
  ref: number;
  role: string;
  geometry?: OsmPoint[];
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: OsmRelationMember[];
  tags?: OsmTags;
}

/** One element of an Overpass `out geom` response. */
export type OsmElement = OsmNode | OsmWay | OsmRelation;
