import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from './Text';

export function SectionHeading({ children }) {
  return (
    <Text variant="subheading" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
