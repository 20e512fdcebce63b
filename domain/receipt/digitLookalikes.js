const DIGIT_LOOKALIKES = { O: '0', o: '0', D: '0', Q: '0', I: '1', l: '1', Z: '2', S: '5', B: '8' };
const NUMBER_LIKE_PATTERN = /[\dOoDQIlZSB]+(?:[.,/-][\dOoDQIlZSB]+)+/g;

/** Repairs letters read for digits in prices and dates ("2O.5O"), keeping every offset. */
export const repairDigits = (text) =>
  text.replace(NUMBER_LIKE_PATTERN, (number, offset) => {
    if (number.replace(/\D/g, '').length < 2) return number;
    // Letters at either end may belong to an adjoining word, currency or tax code.
    const followsWord =
      /[a-z]$|[A-Z]{3}$/.test(text.slice(Math.max(0, offset - 3), offset)) || /^\D{2}/.test(number);
    const start = followsWord ? number.search(/\d/) : 0;
    const end = number.replace(/([.,]\d\d|\d{4})\D+$/, '$1').length;
    return number.replace(/[A-Za-z]/g, (letter, index) =>
      index >= start && index < end ? DIGIT_LOOKALIKES[letter] : letter,
    );
  });
