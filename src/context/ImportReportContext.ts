import type { ResolvedProgram } from '@/core/transfer/readProgram';
import { createRequiredContext } from './createRequiredContext';

export interface ImportReport extends Omit<ResolvedProgram, 'content'> {
  programId: string;
}

type ImportReportState = [ImportReport | null, (report: ImportReport) => void];

/** Carries the outcome of an import to the imported program's detail screen. */
export const [ImportReportContext, useImportReport] =
  createRequiredContext<ImportReportState>('ImportReportContext');
