/** Each character of `signature` stands for one byte at the start of `bytes`. */
export function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}
