import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations/Illustration';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { openContent } from '@/lib/navigation';
import type { Article } from '@/lib/types';
import { STAGE_AGE_LABELS } from '@/utils/labels';
import { ARTICLE_TOPICS } from './articleTopics';

interface ArticleCardProps {
  article: Article;
  isLocked?: boolean;
  /** For a list that mixes stages. */
  showsStage?: boolean;
}

export function ArticleCard({
  article,
  isLocked = false,
  showsStage = false,
}: ArticleCardProps): ReactElement {
  const readingTime = `${article.readingMinutes} min read`;
  const subtitle = showsStage ? `${STAGE_AGE_LABELS[article.stage]} · ${readingTime}` : readingTime;
  const label = `${article.title}, ${subtitle}`;

  return (
    <Card
      padding="none"
      accessibilityLabel={isLocked ? `${label}, Premium` : label}
      onPress={() => openContent(`/articles/${article.id}`, isLocked)}
      className="px-3"
    >
      <ListRow
        title={article.title}
        titleVariant="item"
        subtitle={subtitle}
        leading={
          <Tile tone={ARTICLE_TOPICS[article.topic].tone}>
            <Illustration id={article.illustrationId} size={38} />
          </Tile>
        }
        trailing={
          <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="muted" />
        }
      />
    </Card>
  );
}
