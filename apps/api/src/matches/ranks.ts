/** A match's points and its candidate's number in one value. Higher is better, so the newer wins a tie. */
export type Rank = number;

const NUMBERS = 2 ** 32;
const RANK_BYTES = 6;

export const rankOf = (points: number, number: number): Rank => points * NUMBERS + number;
export const pointsIn = (rank: Rank) => Math.floor(rank / NUMBERS);
export const numberIn = (rank: Rank) => rank % NUMBERS;

export function packRanks(ranks: Rank[]): Buffer {
  const packed = Buffer.allocUnsafe(ranks.length * RANK_BYTES);
  ranks.forEach((rank, index) => packed.writeUIntBE(rank, index * RANK_BYTES, RANK_BYTES));
  return packed;
}

export function unpackRanks(packed: Buffer): Rank[] {
  const ranks: Rank[] = [];
  for (let at = 0; at < packed.length; at += RANK_BYTES) ranks.push(packed.readUIntBE(at, RANK_BYTES));
  return ranks;
}
