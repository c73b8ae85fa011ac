import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PictureTile } from '@/components/ui/display/PictureTile';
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

export const ArticleCard = memo(function ArticleCard({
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
          <PictureTile
            pictureId={article.illustrationId}
            tone={ARTICLE_TOPICS[article.topic].tone}
          />
        }
        trailing={
          <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="muted" />
        }
      />
    </Card>
  );
});
