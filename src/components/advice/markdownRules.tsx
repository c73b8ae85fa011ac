import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { AppText } from '@/components/ui/display/AppText';
import { ArticleLink } from './ArticleLink';

const MAJOR_HEADING_TYPES = ['heading1', 'heading2'];

function createBlockRule(className: string): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <View key={node.key} className={className}>
        {children}
      </View>
    );
  };
}

/** A text group is the outermost Text of a block, so its inline children inherit its typography. */
function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactElement {
  if (parent?.type.startsWith('heading')) {
    const variant = MAJOR_HEADING_TYPES.includes(parent.type) ? 'section' : 'item';
    return (
      <AppText key={node.key} role="heading" variant={variant} className="mt-3 shrink">
        {children}
      </AppText>
    );
  }
  return (
    <AppText key={node.key} variant={parent?.type === 'th' ? 'label' : 'body'}>
      {children}
    </AppText>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const isOrdered = list?.type === 'ordered_list';
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;

  return (
    <View key={node.key} className="flex-row gap-1.5">
      <AppText
        variant="label"
        color="link"
        aria-hidden={!isOrdered}
        className="min-w-4 text-center"
      >
        {isOrdered ? `${itemNumber}.` : '•'}
      </AppText>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <ArticleLink key={node.key} url={node.attributes.href}>
      {children}
    </ArticleLink>
  );
}

function renderCodeBlock(node: ASTNode): ReactElement {
  return <AppText key={node.key}>{node.content.trimEnd()}</AppText>;
}

/** Replaces each default rule that has its own font or color. Images are never loaded. */
export const markdownRules: RenderRules = {
  body: createBlockRule('gap-3'),
  paragraph: createBlockRule('flex-col'),
  bullet_list: createBlockRule('gap-2'),
  ordered_list: createBlockRule('gap-2'),
  blockquote: createBlockRule('gap-2 rounded-control bg-blue-tint p-3'),
  hr: createBlockRule('my-2 h-px bg-track'),
  table: createBlockRule('border-t border-track'),
  tr: createBlockRule('flex-row border-b border-track'),
  list_item: renderListItem,
  textgroup: renderTextGroup,
  link: renderLink,
  blocklink: renderLink,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  strong: (node, children) => (
    <Text key={node.key} className="font-strong">
      {children}
    </Text>
  ),
  text: (node) => node.content,
  code_inline: (node) => node.content,
  softbreak: () => ' ',
  // The parser already starts a new text group after a hard break.
  hardbreak: () => null,
  image: () => null,
};
