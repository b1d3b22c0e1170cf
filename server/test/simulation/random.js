import { createHash } from "node:crypto";

/** Returns a source of choices that depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawFraction = () =>
    createHash("sha256").update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const drawInteger = (limit) => Math.floor(drawFraction() * limit);
  const pick = (items) => items[drawInteger(items.length)];
  return {
    drawInteger,
    pick,
    /** `choices` are `{ weight }`, with integer weights. */
    pickWeighted: (choices) => pick(choices.flatMap((choice) => Array(choice.weight).fill(choice))),
  };
}
