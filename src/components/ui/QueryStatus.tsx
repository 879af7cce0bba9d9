import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme/palette';
import { ErrorState } from './ErrorState';
import { layout } from './layoutStyles';

/** The loading or error state of a query that has no data yet. */
export function QueryStatus({ query }: { query: Pick<UseQueryResult, 'isError' | 'refetch'> }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (query.isError) return <ErrorState kind="load" onRetry={() => void query.refetch()} />;
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={palette.text.accent}
      style={layout.fill}
    />
  );
}
