const DIGIT_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const CHECKSUM_MODULUS = 89;

/** Checks the length and checksum of an ABN without spaces. It does not prove registration. */
export function isValidAbn(digits) {
  if (!/^[1-9]\d{10}$/.test(digits)) return false;
  const sum = DIGIT_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (Number(digits[index]) - (index === 0 ? 1 : 0)),
    0,
  );
  return sum % CHECKSUM_MODULUS === 0;
}

/** "11223491505" becomes "11 223 491 505". */
export function formatAbn(digits) {
  return digits.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, "$1 $2 $3 $4");
}
