import type { ReactNode } from 'react';
import { useHouseholdNotices } from '@/hooks/caregivers/useHouseholdNotices';
import { HouseholdNoticeCard } from './HouseholdNoticeCard';

export function HouseholdNotices(): ReactNode {
  const { data: notices } = useHouseholdNotices();

  return notices?.map((notice) => <HouseholdNoticeCard key={notice.id} notice={notice} />);
}
