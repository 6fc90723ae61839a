import { api, type Schema } from '../../core/api';
import { httpClient } from '../../core/api/httpClient';
import type { CsvFile } from '../../core/platform';
import type { DateRange } from '../forms';

export type Report = Schema<'Report'>;
export type ReportRow = Schema<'ReportRow'>;
export type ReportType = Schema<'ReportType'>;
export type ReportUnit = Schema<'Unit'>;
/** The server resolves a preset, because only it knows the store's pay periods. */
export type ReportRange = { preset: Schema<'RangePreset'> } | DateRange;

export function getReport(type: ReportType, range: ReportRange): Promise<Report> {
  return api.get('/reports/{report_type}', { path: { report_type: type }, query: range });
}

export async function downloadCsv(
  type: ReportType,
  { startDate, endDate }: DateRange,
): Promise<CsvFile> {
  const { data } = await httpClient.get<string>(`/reports/${type}`, {
    params: { startDate, endDate, format: 'csv' },
  });
  return { fileName: `${type}_${startDate}_to_${endDate}.csv`, text: data };
}
