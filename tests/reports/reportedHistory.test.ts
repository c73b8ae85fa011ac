import { renderDaycareSheet } from '@/reports/daycareSheet';
import { renderDoctorReport } from '@/reports/doctorReport';
import { saveRecords } from '@/services/recordService';
import { getDaycareSheet, getDoctorReport } from '@/services/reportService';
import { createDateFormatter } from '@/utils/formatDate';
import { BABY_ID, buildFoodLog, TODAY } from '@tests/support/factories';
import { extractText } from '@tests/support/markup';
import { createSeededSession } from '@tests/support/seededSession';
import { editTriedReport } from '@tests/support/triedReports';

const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }, TODAY);

async function createReportedSession() {
  const session = await createSeededSession({ foodLogs: [buildFoodLog()] });
  await editTriedReport(session, {
    foodIds: ['pear', 'egg'],
    allergenIds: ['egg', 'milk', 'treenut'],
    speciesIds: ['almond'],
  });
  return session;
}

it('marks reported foods and allergens in the doctor report, with no date or count', async () => {
  const report = await getDoctorReport(await createReportedSession(), BABY_ID, TODAY);

  const text = extractText(renderDoctorReport(report, formatter));

  expect(text).toContain('Egg Egg* Introduced reported by the parent – – – –');
  expect(text).toContain('Banana Fruit 1 ');
  expect(text).toContain('Pear* Fruit – –');
  expect(text).toContain('* Reported by the parent.');
});

it('marks them on the daycare sheet, and names no allergen that still has a caution', async () => {
  const session = await createReportedSession();
  await saveRecords(session, { foodLogs: [buildFoodLog({ foodId: 'yogurt', reaction: 'mild' })] });

  const text = extractText(
    renderDaycareSheet(await getDaycareSheet(session, BABY_ID, TODAY), formatter, '911'),
  );

  expect(text).toContain('Fruit: Banana · Pear* Protein: Almond* · Egg*');
  expect(text).toContain('* Reported by the parent. The parent reports no reaction to egg.');
});
