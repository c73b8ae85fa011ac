import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { CardRow } from '@/components/tracker/CardRow';
import { ExpandableRow } from '@/components/ui/layout/ExpandableRow';
import type { ListSection } from '@/domain/shopping/householdList';
import { formatList } from '@/utils/formatText';
import { capitalizeText } from '@/utils/text';
import { LINE_PICTURE_SIZE } from './LineRow';

const MAX_NAME_COUNT = 2;

function formatSummary({ lines }: ListSection): string {
  const names = lines.slice(0, MAX_NAME_COUNT).map(({ name }) => name.toLowerCase());
  const otherCount = lines.length - names.length;
  return capitalizeText(formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names));
}

interface StaplesHeadingProps {
  section: ListSection;
  isExpanded: boolean;
  onToggle: () => void;
}

export function StaplesHeading({
  section,
  isExpanded,
  onToggle,
}: StaplesHeadingProps): ReactElement {
  return (
    <View className="pt-3">
      <CardRow isFirst isLast={!isExpanded}>
        <ExpandableRow
          title={section.title}
          summary={formatSummary(section)}
          leading={<Illustration id="jar" size={LINE_PICTURE_SIZE} />}
          isExpanded={isExpanded}
          onToggle={onToggle}
        />
      </CardRow>
    </View>
  );
}
