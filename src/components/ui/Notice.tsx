import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

const MAX_COLLAPSED_DETAILS = 5;
const BULLET = '•';

const ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof ICONS;
  message: string;
  details?: string[];
  testID?: string;
}

export function Notice({ tone, message, details = [], testID, children }: NoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && details.length > MAX_COLLAPSED_DETAILS;
  const visibleDetails = isCollapsed ? details.slice(0, MAX_COLLAPSED_DETAILS) : details;
  useAnnouncement(message);

  return (
    <View testID={testID} style={[styles.notice, { borderColor: palette.text[tone] }]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        <AppText role={tone === 'danger' ? 'alert' : 'status'} variant="labelStrong">
          {message}
        </AppText>
        {visibleDetails.map((detail, index) => (
          <View key={index} style={styles.detail}>
            {details.length > 1 && (
              <AppText aria-hidden variant="label" tone="secondary">
                {BULLET}
              </AppText>
            )}
            <AppText variant="label" tone="secondary" style={layout.fill}>
              {detail}
            </AppText>
          </View>
        ))}
        {(isCollapsed || children) && (
          <View style={layout.wrapRow}>
            {isCollapsed && (
              <ActionButton
                variant="text"
                icon="chevron-down"
                label={t('common.showAll', { total: details.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  detail: { flexDirection: 'row', gap: SPACE.sm },
  content: { flex: 1, gap: SPACE.xs },
}));
