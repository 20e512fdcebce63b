import { Text } from '../display/Text';

// Titles are already large; scaling them fully would leave no room for the content.
export const MAX_TITLE_SCALE = 1.3;

export function ScreenTitle(textProps) {
  return (
    <Text
      testID="screen-title"
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      {...textProps}
    />
  );
}
