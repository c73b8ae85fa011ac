import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount } from '../../content/labels.js';
import type { Tone } from '../components/Badge.js';
import { Picture } from '../components/Picture.js';
import type { AdminEnv } from '../router.js';
import { countItems, type ItemGroup } from './queries.js';

interface StatisticProps {
  label: string;
  count: number;
  href: string;
  tone: Tone;
  pictureId: string;
}

function Statistic({ label, count, href, tone, pictureId }: StatisticProps): JSX.Element {
  return (
    <a class="statistic" data-tone={tone} href={href}>
      <span>
        <strong>{formatCount(count)}</strong> {label}
      </span>
      <Picture id={pictureId} />
    </a>
  );
}

interface StatisticsProps {
  groups: ItemGroup[];
}

export function Statistics({ groups }: StatisticsProps): JSX.Element {
  const { openQuestionCount, changeRequestCount } = useRequestContext<AdminEnv>().var;
  return (
    <div class="statistics">
      <Statistic
        label="Open questions"
        count={openQuestionCount}
        href="/admin/questions"
        tone="purple"
        pictureId="stethoscope"
      />
      <Statistic
        label="Drafts"
        count={countItems(groups, (group) => group.status === 'draft')}
        href="#library"
        tone="blue"
        pictureId="seedling"
      />
      <Statistic
        label="Awaiting review"
        count={countItems(groups, (group) => group.isAwaitingReview)}
        href="/admin/review"
        tone="coral"
        pictureId="magnifying_glass"
      />
      <Statistic
        label="Change requests"
        count={changeRequestCount}
        href="/admin/requests"
        tone="green"
        pictureId="adhesive_bandage"
      />
    </div>
  );
}
