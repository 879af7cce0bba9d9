import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ReducedMotionContext } from '@/context/ReducedMotionContext';
import { ServicesContext } from '@/context/ServicesContext';
import { useReducedMotionSetting } from '@/hooks/ui/useReducedMotionSetting';
import { createI18n } from '@/i18n/createI18n';
import { createQueryClient } from '@/lib/queryClient';
import type { Services } from '@/lib/services';
import { PaletteContext, useSystemPalette } from '@/theme/palette';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n(services.getDeviceLanguage()));
  return (
    <ServicesContext value={services}>
      <ReducedMotionContext value={useReducedMotionSetting()}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <PaletteContext value={useSystemPalette()}>{children}</PaletteContext>
          </QueryClientProvider>
        </I18nextProvider>
      </ReducedMotionContext>
    </ServicesContext>
  );
}
