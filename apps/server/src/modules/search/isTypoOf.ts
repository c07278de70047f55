// Replacing a letter of a shorter word too often gives another real word: "golf" and "gold".
const MIN_LENGTH_FOR_ANY_EDIT = 5;

/** One letter is added, removed or replaced, or two adjacent letters are swapped. */
function isWithinOneEdit(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index++;
  }
  const isTransposition =
    left[index] === right[index + 1] &&
    left[index + 1] === right[index] &&
    left.slice(index + 2) === right.slice(index + 2);
  return (
    isTransposition ||
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1)
  );
}

export function isTypoOf(typedWord: string, knownWord: string): boolean {
  const isEditAllowed =
    typedWord.length >= MIN_LENGTH_FOR_ANY_EDIT ||
    [...typedWord].every((letter) => knownWord.includes(letter));
  return isEditAllowed && isWithinOneEdit(typedWord, knownWord);
}

/** Gives one spelling to letters that sound alike in Colombia: "servesa" and "cerveza". */
export function toPhoneticKey(word: string): string {
  return word
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/k|qu/g, 'c')
    .replace(/v/g, 'b')
    .replace(/(?<!c)h/g, '')
    .replace(/([cfst])\1/g, '$1');
}
