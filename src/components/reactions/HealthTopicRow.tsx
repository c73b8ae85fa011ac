import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { HealthTopic } from '@/domain/reactions/reactionHistory';
import { formatAllergenList } from '@/utils/formatText';

function getTopicTitle({ type, allergenIds }: HealthTopic): string {
  if (type === 'fpies') return 'About repeated vomiting and FPIES';
  if (allergenIds.length === 0) return 'About reactions to food';
  return `About reactions to ${formatAllergenList(allergenIds)}`;
}

interface HealthTopicRowProps {
  topic: HealthTopic;
}

/** A row that opens Health Info. */
export function HealthTopicRow({ topic }: HealthTopicRowProps): ReactElement {
  const params = { conditionCode: topic.conditionCode };

  return (
    <ListRow
      title={getTopicTitle(topic)}
      leading={<IconTile icon="book" tone="blue" />}
      onPress={() => router.navigate({ pathname: '/health/[conditionCode]', params })}
    />
  );
}
