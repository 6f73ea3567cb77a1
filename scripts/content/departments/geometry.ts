import type { Position } from "./department-facts";

const KILOMETRES_PER_DEGREE = 111.2;
const SECTOR_DEGREES = 45;
const DIRECTIONS = [
  "au nord",
  "au nord-est",
  "à l’est",
  "au sud-est",
  "au sud",
  "au sud-ouest",
  "à l’ouest",
  "au nord-ouest",
] as const;

interface Displacement {
  distanceKm: number;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Degrees between the bearing and the nearest of the eight compass directions. */
  deviation: number;
}

/** Equirectangular approximation, which is accurate enough within one department. */
export function computeDisplacement(origin: Position, destination: Position): Displacement {
  const north = destination.latitude - origin.latitude;
  const east =
    (destination.longitude - origin.longitude) * Math.cos((origin.latitude * Math.PI) / 180);
  const bearing = ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
  return {
    distanceKm: Math.hypot(north, east) * KILOMETRES_PER_DEGREE,
    bearing,
    deviation: Math.abs(bearing - Math.round(bearing / SECTOR_DEGREES) * SECTOR_DEGREES),
  };
}

export function formatDirection(bearing: number): string {
  return DIRECTIONS[Math.round(bearing / SECTOR_DEGREES) % DIRECTIONS.length] ?? DIRECTIONS[0];
}

export function formatDistance(distanceKm: number): string {
  const precisionKm = distanceKm < 20 ? 1 : 5;
  return `à environ ${Math.round(distanceKm / precisionKm) * precisionKm} km à vol d’oiseau`;
}
