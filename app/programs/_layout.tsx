import { useState } from 'react';
import { AppStack } from '@/components/shell/AppStack';
import { ImportReportContext, type ImportReport } from '@/context/ImportReportContext';

export default function ProgramsLayout() {
  const importReportState = useState<ImportReport | null>(null);
  return (
    <ImportReportContext value={importReportState}>
      <AppStack />
    </ImportReportContext>
  );
}
