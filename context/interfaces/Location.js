/** The device's position, read once per call. Nothing watches it in between. */
export const Location = [
  // Asks for the permission if needed. Rejects with PermissionDeniedError, or with a
  // UserFacingError if location is switched off, finds no fix or times out.
  'getCurrentFix', // () → promise of { lat, lng, accuracyM }; accuracyM is null if unknown
];
