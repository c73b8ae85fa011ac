import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VERDICT_STYLES } from '@/components/foods/verdictStyles';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Icon } from '@/components/ui/display/Icon';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { AFFECTED_LINE_TEXT } from '@/domain/shopping/lineText';

interface LineNotesProps {
  line: ShoppingLine;
}

export function LineNotes({ line }: LineNotesProps): ReactElement {
  return (
    <>
      {line.cautions.map(({ level, text }, index) => {
        const { tone, icon } = VERDICT_STYLES[level];
        return (
          <View key={index} className="max-w-full flex-row items-center gap-1">
            <Icon name={icon} size={14} color={tone} />
            <AppText variant="caption" color={tone} className="shrink">
              {text}
            </AppText>
          </View>
        );
      })}
      {line.type === 'planned' && line.isAffected && (
        <Badge tone="coral" icon="swap-horizontal" label={AFFECTED_LINE_TEXT} />
      )}
      {line.labelHint !== null && <Badge tone="yellow" label={line.labelHint} />}
    </>
  );
}
