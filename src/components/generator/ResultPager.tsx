import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';

interface ResultPagerProps {
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

export function ResultPager({ index, count, onSelect }: ResultPagerProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, layout.gutter]}>
      <IconButton
        icon="arrow-back"
        tone="accent"
        label={t('generator.previousResult')}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <AppText variant="labelStrong" tone="secondary" align="center" style={layout.fill}>
        {t('generator.resultPosition', { number: index + 1, total: count })}
      </AppText>
      <IconButton
        icon="arrow-forward"
        tone="accent"
        label={t('generator.nextResult')}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}
