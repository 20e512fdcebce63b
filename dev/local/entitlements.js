/** The app sells nothing, so every feature is unlocked. */
export const createLocalEntitlements = () => ({ isUnlocked: () => true });
