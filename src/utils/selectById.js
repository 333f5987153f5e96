const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1000003;

/** Returns an element of `options`, always the same one for the same `id`. */
export function selectById(options, id) {
  let hash = 0;
  for (const character of String(id)) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return options[hash % options.length];
}
