/** Decides which features are available. */
export const Entitlements = [
  'isUnlocked', // (feature) → boolean
];
