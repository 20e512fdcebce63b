export function decodeBase64(base64) {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_zero, index) => binaryText.charCodeAt(index));
}
