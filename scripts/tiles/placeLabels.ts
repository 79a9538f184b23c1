/** Places a whole level's labels at once, so that adjacent tiles agree and none is cut. */
import RBush, { type BBox } from 'rbush';
import type { Point } from '../../src/services/map/projection';
import { TOWN_DOT_RADIUS, type LabelKind } from './tileStyle';

/** Lengths are in dp, and points in dp from the world's top left corner. */
export interface LabelCandidate {
  text: string;
  kind: LabelKind;
  anchor: Point;
  width: number;
  height: number;
  /** The least distance from any label of a higher priority. */
  spacing: number;
  /** The least distance from a label with the same text. */
  repeatDistance: number;
}

/** Its box holds the text and, for a town, the dot. */
export interface PlacedLabel extends LabelCandidate, BBox {
  textCenter: Point;
}

const DOT_GAP = 1.5;

export function hasDot({ kind }: LabelCandidate): boolean {
  return kind === 'city' || kind === 'town';
}

export function expandBox({ minX, minY, maxX, maxY }: BBox, margin: number): BBox {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

/** A town's name goes below its dot, else beside it. Above is last, as a route pin stands there. */
function listTextOffsets(candidate: LabelCandidate): Point[] {
  if (!hasDot(candidate)) {
    return [{ x: 0, y: 0 }];
  }
  const x = TOWN_DOT_RADIUS + 2 * DOT_GAP + candidate.width / 2;
  const y = TOWN_DOT_RADIUS + DOT_GAP + candidate.height / 2;
  return [
    { x: 0, y },
    { x, y: 0 },
    { x: -x, y: 0 },
    { x: 0, y: -y },
  ];
}

function listPlacements(candidate: LabelCandidate): PlacedLabel[] {
  const { anchor, width, height } = candidate;
  return listTextOffsets(candidate).map(offset => {
    const textCenter = { x: anchor.x + offset.x, y: anchor.y + offset.y };
    return {
      ...candidate,
      textCenter,
      minX: Math.min(textCenter.x - width / 2, anchor.x - TOWN_DOT_RADIUS),
      maxX: Math.max(textCenter.x + width / 2, anchor.x + TOWN_DOT_RADIUS),
      minY: Math.min(textCenter.y - height / 2, anchor.y - TOWN_DOT_RADIUS),
      maxY: Math.max(textCenter.y + height / 2, anchor.y + TOWN_DOT_RADIUS),
    };
  });
}

/** Places `candidates` in order, skipping each one that has no free position. */
export function placeLabels(candidates: LabelCandidate[]): RBush<PlacedLabel> {
  const labels = new RBush<PlacedLabel>();
  const isFree = (label: PlacedLabel) =>
    !labels.collides(expandBox(label, label.spacing)) &&
    !labels.search(expandBox(label, label.repeatDistance)).some(other => other.text === label.text);
  for (const candidate of candidates) {
    const label = listPlacements(candidate).find(isFree);
    if (label) {
      labels.insert(label);
    }
  }
  return labels;
}
