import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import type { AnimationDraft } from '@/core/pose/clip';
import type { AnimationStudio } from '@/hooks/ai/useAnimationStudio';
import { useAnimationVersions } from '@/hooks/data/animationQueries';
import { joinCaption } from '@/i18n/formatProgram';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layoutStyles';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Section } from '../ui/Section';

function VersionRow({
  title,
  animation,
  children,
}: PropsWithChildren<{ title: string; animation: AnimationDraft }>) {
  const { t } = useTranslation();
  const { origin, data, feedback } = animation;
  return (
    <View testID="studio.version" style={[layout.row, styles.row]}>
      <View accessible style={layout.fill}>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={3}>
          {joinCaption(
            t(`studio.origins.${origin}`),
            t('studio.duration', { seconds: data.durationSec }),
            feedback,
          )}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function VersionList({ exercise, studio }: { exercise: Exercise; studio: AnimationStudio }) {
  const { t } = useTranslation();
  const versions = useAnimationVersions(exercise.id).data ?? [];
  const { draft, shownDraft, restoreAnimation } = studio;
  if (!draft && versions.length === 0) return null;

  return (
    <Section title={t('studio.versions')}>
      {draft && (
        <VersionRow title={t('studio.draft')} animation={draft}>
          {shownDraft ? (
            <Badge variant="accent" text={t('studio.playing')} />
          ) : (
            <ActionButton variant="text" label={t('studio.showDraft')} onPress={studio.showDraft} />
          )}
        </VersionRow>
      )}
      {versions.map((animation) => {
        const title = t('studio.version', { number: animation.version });
        const isInUse = animation.id === exercise.animationId;
        return (
          <VersionRow
            key={animation.id}
            title={joinCaption(title, isInUse && t('studio.inUse'))}
            animation={animation}
          >
            {isInUse && !shownDraft ? (
              <Badge variant="accent" text={t('studio.playing')} />
            ) : (
              <ActionButton
                variant="text"
                label={t('studio.restore')}
                accessibilityHint={title}
                onPress={() => restoreAnimation.mutate(animation)}
              />
            )}
          </VersionRow>
        );
      })}
      {restoreAnimation.isError && (
        <SaveErrorNotice onRetry={() => restoreAnimation.mutate(restoreAnimation.variables)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
});
