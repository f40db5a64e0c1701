import type { PairMatrix } from "./types";

/** Returns a matrix of zeros. */
export function createPairMatrix(playerCount: number): PairMatrix<number> {
  const zeroRow = new Array<number>(playerCount).fill(0);
  return zeroRow.map(() => zeroRow.slice());
}

export function clonePairMatrix(matrix: PairMatrix<number>): PairMatrix<number> {
  return matrix.map((row) => row.slice());
}
