import { VISIT_ANSWER_LABELS } from '@/domain/visits/visitOutcomes';
import type { VisitSummary } from '@/domain/visits/visitSummary';
import type { DateFormatter } from '@/utils/formatDate';
import { html, type Html } from './html';
import { renderNames, renderTable } from './reportLayout';

function renderAnswers({ answers }: VisitSummary): Html {
  return html`${answers.map(
    ({ answer, names }) =>
      html`<div>
        <b>${VISIT_ANSWER_LABELS[answer]}:</b> ${renderNames(names.map((name) => ({ name })))}
      </div>`,
  )}`;
}

function renderNote({ note }: VisitSummary): Html {
  return html`<div class="note" dir="auto">${note}</div>`;
}

export function renderDoctorVisits(visits: VisitSummary[], { formatDate }: DateFormatter): Html {
  const table = renderTable(
    [
      { title: 'Date', widthPercent: 15, renderCell: (visit) => formatDate(visit.date) },
      { title: 'Outcome, as the family recorded it', widthPercent: 45, renderCell: renderAnswers },
      { title: 'Note', widthPercent: 40, renderCell: renderNote },
    ],
    visits,
  );
  return html`<h2>Doctor’s visits (${visits.length})</h2>
    ${table}`;
}
