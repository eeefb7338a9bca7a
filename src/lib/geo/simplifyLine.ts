import type { Position } from 'geojson';
import type { DegreeScale } from './projection';

/**
 * Drops the `[lon, lat]` positions that lie within `toleranceM` of the line
 * through the others (Douglas and Peucker). Both ends stay, so a ring stays closed.
 */
export function simplifyLine(
  line: readonly Position[],
  toleranceM: number,
  { metersPerLatDegree, metersPerLonDegree }: DegreeScale,
): Position[] {
  const simplified = [line[0]];

  function appendSection(startIndex: number, endIndex: number): void {
    const startLon = line[startIndex][0];
    const startLat = line[startIndex][1];
    const chordX = (line[endIndex][0] - startLon) * metersPerLonDegree;
    const chordY = (line[endIndex][1] - startLat) * metersPerLatDegree;
    const squaredChordM = chordX * chordX + chordY * chordY;
    let maxSquaredGapM = toleranceM * toleranceM;
    let farthestIndex = -1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      let x = (line[index][0] - startLon) * metersPerLonDegree;
      let y = (line[index][1] - startLat) * metersPerLatDegree;
      const dotProduct = x * chordX + y * chordY;
      if (dotProduct > 0) {
        const fraction =
          dotProduct < squaredChordM ? dotProduct / squaredChordM : 1;
        x -= fraction * chordX;
        y -= fraction * chordY;
      }
      const squaredGapM = x * x + y * y;
      if (squaredGapM > maxSquaredGapM) {
        maxSquaredGapM = squaredGapM;
        farthestIndex = index;
      }
    }
    if (farthestIndex < 0) {
      simplified.push(line[endIndex]);
    } else {
      appendSection(startIndex, farthestIndex);
      appendSection(farthestIndex, endIndex);
    }
  }

  appendSection(0, line.length - 1);
  return simplified;
}
