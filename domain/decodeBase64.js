export function decodeBase64(base64) {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_value, index) => binaryText.charCodeAt(index));
}
