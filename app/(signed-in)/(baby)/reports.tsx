import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BabyPill } from '@/components/babies/BabyPill';
import { ReportCard } from '@/components/reports/ReportCard';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useReportSharing } from '@/hooks/reports/useReportSharing';

export default function ReportsScreen(): ReactElement {
  const baby = useActiveBaby();
  const { shareDoctorReport, shareDaycareSheet, shareLogsCsv } = useReportSharing(baby.id);

  return (
    <Screen>
      <ScreenHeader title="Reports" action={<BabyPill />} />
      <ScreenContent>
        <ReportCard
          pictureId="stethoscope"
          tone="blue"
          title="For the doctor"
          format="PDF"
          description={`${baby.name}’s reactions, allergen progress and foods tried, ready for the pediatrician or allergist.`}
          actionLabel="Share the report"
          onShare={shareDoctorReport}
        />
        <ReportCard
          pictureId="school"
          tone="yellow"
          title="For daycare"
          format="One-page PDF"
          description="Foods to avoid, foods already eaten, current textures and the signs of an emergency."
          actionLabel="Share the sheet"
          onShare={shareDaycareSheet}
        />
        <ReportCard
          pictureId="chart"
          tone="green"
          title="All your logs"
          format="Spreadsheet (CSV)"
          description="Every meal, reaction and note for every baby in your family."
          actionLabel="Export the logs"
          onShare={shareLogsCsv}
        />
        <RowGroup>
          <ListRow
            title="Import a history"
            titleVariant="item"
            subtitle="From Huckleberry, Nara, a spreadsheet or an export"
            leading={<PictureTile pictureId="clipboard" tone="purple" />}
            onPress={() => router.navigate('/import')}
          />
        </RowGroup>
        <AppText variant="caption" color="muted" className="text-center">
          Made on this phone, with or without a connection.
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
