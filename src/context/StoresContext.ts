import type { Stores } from '@/lib/db/openStores';
import { createRequiredContext } from './createRequiredContext';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
