import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteDraft } from '@/hooks/data/draftQueries';
import type { StoredDraft } from '@/lib/db/stores/draftStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

export function DraftCard({ draft }: { draft: StoredDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDraft = useDeleteDraft(draft.programId, () => setIsConfirming(false));
  const name = draft.content.name || t('programs.untitled');

  return (
    <View style={styles.card}>
      <Touchable
        label={`${t('programs.resumeDraft')}, ${name}`}
        style={styles.resume}
        onPress={() => router.navigate(`/programs/${draft.programId}/edit`)}
      >
        <Icon name="create-outline" size={24} tone="accent" />
        <View style={layout.fill}>
          <AppText variant="bodyStrong" tone="accent">
            {t('programs.resumeDraft')}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        tone="secondary"
        label={t('programs.discardDraft')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          hasFailed={deleteDraft.isError}
          onConfirm={() => deleteDraft.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm + SPACE.xs,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentTint,
  },
  resume: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
}));
