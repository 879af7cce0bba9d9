import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { estimateDurationSec } from '@/core/program/duration';
import { listItems, type ProgramContent, type ProgramOrigin } from '@/core/program/program';
import { formatEstimate } from '@/i18n/formatProgram';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconCaption } from '../ui/IconCaption';
import { layout } from '../ui/layoutStyles';

export function ProgramHero({ content, origin }: { content: ProgramContent; origin: ProgramOrigin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, notes, circuits } = content;
  return (
    <View style={styles.hero}>
      <View style={layout.wrapRow}>
        <Badge variant="hero" text={t(`programs.origins.${origin}`)} />
      </View>
      <AppText role="heading" variant="title" tone="onHero">
        {name}
      </AppText>
      <View style={layout.wrapRow}>
        <IconCaption
          tone="onHero"
          icon="time-outline"
          text={formatEstimate(t, estimateDurationSec(circuits))}
        />
        <IconCaption
          tone="onHero"
          icon="repeat-outline"
          text={t('programs.circuitCount', { count: circuits.length })}
        />
        <IconCaption
          tone="onHero"
          icon="body-outline"
          text={t('circuit.exerciseCount', { count: listItems(circuits).length })}
        />
      </View>
      {notes !== '' && (
        <AppText variant="label" tone="onHero">
          {notes}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  hero: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: palette.heroFill },
}));
