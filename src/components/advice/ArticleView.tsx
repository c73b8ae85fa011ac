import type { ReactElement } from 'react';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { ReviewerNote } from '@/components/content/ReviewerNote';
import { UnavailableBody } from '@/components/content/UnavailableBody';
import { UnlockFooter } from '@/components/content/UnlockFooter';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Notice } from '@/components/ui/feedback/Notice';
import { HeroContent } from '@/components/ui/layout/HeroContent';
import type { ArticleListing } from '@/domain/advice/articles';
import { STAGE_AGE_LABELS } from '@/utils/labels';
import { ArticleFoodsAndRecipes } from './ArticleFoodsAndRecipes';
import { ARTICLE_TOPICS } from './articleTopics';
import { markdownRules } from './markdownRules';

interface ArticleViewProps {
  listing: ArticleListing;
}

export function ArticleView({ listing: { article, isLocked } }: ArticleViewProps): ReactElement {
  const topic = ARTICLE_TOPICS[article.topic];

  return (
    <>
      <HeroContent
        title={article.title}
        gradient={topic.tone}
        picture={<Illustration id={article.illustrationId} size={144} />}
      >
        <AppText role="heading" variant="headline" color="heading">
          {article.title}
        </AppText>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge tone={topic.tone} label={topic.label} />
          <Badge tone="gray" label={STAGE_AGE_LABELS[article.stage]} />
          <Badge tone="gray" icon="time-outline" label={`${article.readingMinutes} min read`} />
        </View>
        <Notice tone="blue" title="In short" message={article.summary} />
        <ReviewerNote item={article} />
        <View className="h-px bg-border" />
        {isLocked || article.body === null ? (
          <UnavailableBody noun="article" isLocked={isLocked} />
        ) : (
          <>
            <Markdown rules={markdownRules}>{article.body}</Markdown>
            <ArticleFoodsAndRecipes articleId={article.id} />
          </>
        )}
      </HeroContent>
      {isLocked && <UnlockFooter />}
    </>
  );
}
