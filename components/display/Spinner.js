import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';

export function Spinner({ color = 'accent', size = 'small', style }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors[color]}
      size={size}
      style={style}
    />
  );
}
