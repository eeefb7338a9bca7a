import type { OsmTags } from './elements';

/** Where a way is walked. Left and right follow the order of its nodes. */
export type Sidewalks = 'centerline' | 'both' | 'left' | 'right';

/** The streets for cars, by `highway` value, with the offset of their sidewalks. */
const SIDEWALK_OFFSETS_M = new Map([
  ['trunk', 7],
  ['primary', 7],
  ['secondary', 6],
  ['tertiary', 5],
  ['unclassified', 4],
  ['residential', 4],
  ['living_street', 4],
  ['service', 4],
  ['road', 4],
]);
const PATH_CLASSES = [
  'footway',
  'path',
  'steps',
  'pedestrian',
  'track',
  'cycleway',
];
const MAIN_ROAD_CLASSES = ['trunk', 'primary', 'secondary', 'tertiary'];
const FOOT_PROHIBITIONS = ['no', 'private', 'use_sidepath'];
const FOOT_PERMISSIONS = ['yes', 'designated', 'permissive', 'destination'];
const ACCESS_PROHIBITIONS = ['no', 'private'];

function getHighwayClass(tags: OsmTags): string {
  return (tags.highway ?? '').replace(/_link$/, '');
}

function isCarStreet(tags: OsmTags): boolean {
  return SIDEWALK_OFFSETS_M.has(getHighwayClass(tags));
}

function isAffirmative(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function hasFootPermission(tags: OsmTags): boolean {
  return FOOT_PERMISSIONS.includes(tags.foot ?? '');
}

/** Returns 'yes', 'no', 'separate', or undefined when `side` is not tagged. */
function getSidewalkValue(
  tags: OsmTags,
  side: 'left' | 'right',
): string | undefined {
  const value =
    tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
  switch (value) {
    case 'both':
    case side:
      return 'yes';
    case 'left':
    case 'right':
    case 'none':
      return 'no';
    default:
      return value;
  }
}

function isSidewalkAbsent(value: string | undefined): boolean {
  return value === 'no' || value === 'separate';
}

export function isWalkable(tags: OsmTags): boolean {
  return (
    (isCarStreet(tags) || PATH_CLASSES.includes(getHighwayClass(tags))) &&
    !isAffirmative(tags.indoor) &&
    !FOOT_PROHIBITIONS.includes(tags.foot ?? '') &&
    (hasFootPermission(tags) ||
      (!ACCESS_PROHIBITIONS.includes(tags.access ?? '') &&
        tags.motorroad !== 'yes'))
  );
}

export function getSidewalks(tags: OsmTags): Sidewalks {
  if (!isCarStreet(tags)) {
    return 'centerline';
  }
  const isLeftAbsent = isSidewalkAbsent(getSidewalkValue(tags, 'left'));
  const isRightAbsent = isSidewalkAbsent(getSidewalkValue(tags, 'right'));
  if (isLeftAbsent === isRightAbsent) {
    return 'both';
  }
  return isLeftAbsent ? 'right' : 'left';
}

export function getSidewalkOffsetM(tags: OsmTags): number {
  return SIDEWALK_OFFSETS_M.get(getHighwayClass(tags)) ?? 0;
}

export function isCovered(tags: OsmTags): boolean {
  return isAffirmative(tags.tunnel) || isAffirmative(tags.covered);
}

/**
 * Returns true for a street whose sidewalks are ways of their own, a main road
 * without sidewalks, and a trunk road or car tunnel not known to have one.
 * They stay in the network because footways often connect only through them.
 */
export function isAvoided(tags: OsmTags): boolean {
  if (!isCarStreet(tags)) {
    return false;
  }
  const highwayClass = getHighwayClass(tags);
  const values = [
    getSidewalkValue(tags, 'left'),
    getSidewalkValue(tags, 'right'),
  ];
  if (values.every(isSidewalkAbsent)) {
    return (
      values.includes('separate') || MAIN_ROAD_CLASSES.includes(highwayClass)
    );
  }
  const isCarTunnel = tags.tunnel === 'yes' && Number(tags.layer) < 0;
  return (
    (highwayClass === 'trunk' || isCarTunnel) &&
    !values.includes('yes') &&
    !hasFootPermission(tags)
  );
}
