import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { renderDaycareSheet } from '@/reports/daycareSheet';
import { renderDoctorReport } from '@/reports/doctorReport';
import { renderLogsCsv } from '@/reports/logsCsv';
import { getDaycareSheet, getDoctorReport, listExportRows } from '@/services/reportService';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useToday } from '@/hooks/ui/useToday';

interface ReportSharing {
  shareDoctorReport: () => Promise<void>;
  shareDaycareSheet: () => Promise<void>;
  shareLogsCsv: () => Promise<void>;
}

export function useReportSharing(babyId: string): ReportSharing {
  const session = useSession();
  const { documentSharing } = usePlatformServices();
  const emergencyNumber = useEmergencyNumber();
  const formatter = useDateFormatter();
  const today = useToday();

  return {
    async shareDoctorReport() {
      const html = renderDoctorReport(await getDoctorReport(session, babyId, today), formatter);
      await documentSharing.sharePdf(`spoonlet-doctor-report-${today}.pdf`, html);
    },
    async shareDaycareSheet() {
      const sheet = await getDaycareSheet(session, babyId, today);
      const html = renderDaycareSheet(sheet, formatter, emergencyNumber);
      await documentSharing.sharePdf(`spoonlet-daycare-sheet-${today}.pdf`, html);
    },
    async shareLogsCsv() {
      const csv = renderLogsCsv(await listExportRows(session));
      await documentSharing.shareCsv(`spoonlet-food-logs-${today}.csv`, csv);
    },
  };
}
