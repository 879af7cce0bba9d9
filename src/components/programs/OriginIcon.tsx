import type { ProgramOrigin } from '@/core/program/program';
import { Icon, type IconName } from '../ui/Icon';

const ORIGIN_ICONS: Record<ProgramOrigin, IconName> = {
  manual: 'create-outline',
  ai: 'sparkles-outline',
  imported: 'download-outline',
};

export function OriginIcon({ origin }: { origin: ProgramOrigin }) {
  return <Icon name={ORIGIN_ICONS[origin]} size={16} tone={origin === 'manual' ? 'faint' : 'accent'} />;
}
