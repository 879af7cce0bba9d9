import type { Services } from '@/lib/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
