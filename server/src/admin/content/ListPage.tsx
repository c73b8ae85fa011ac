import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { REVIEW_STATE_LABELS, STATUS_LABELS } from '../../content/labels.js';
import { isOrderedType } from '../../content/ordering.js';
import { EmptyState } from '../components/EmptyState.js';
import { Icon } from '../components/Icon.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Pagination } from '../components/Pagination.js';
import { Control } from '../forms/controls/Control.js';
import { createFormState } from '../forms/controls/controlProps.js';
import { listFieldNodes, type FieldNode, type FormValues } from '../forms/fields.js';
import type { Page } from '../paging.js';
import { ContentRow } from './ContentRow.js';
import type { ContentDefinition } from './definition.js';
import { createFilter } from './definitions/sharedFields.js';
import { ItemBadges } from './ItemBadges.js';
import { MoveControls } from './MoveControls.js';

interface ListPageProps {
  definition: ContentDefinition;
  query: FormValues;
  page: Page<EditableItem>;
}

function listFilters(definition: ContentDefinition): FieldNode[] {
  return listFieldNodes({
    search: { kind: 'text', label: `Search ${definition.label.toLowerCase()}` },
    ...definition.filters,
    status: createFilter('Status', STATUS_LABELS),
    review: createFilter('Review', REVIEW_STATE_LABELS),
  });
}

function EmptyList({ definition, query }: Omit<ListPageProps, 'page'>): JSX.Element {
  const { type, label, noun, emptyPictureId, initialValues } = definition;
  if (listFilters(definition).some(({ path }) => query.get(path))) {
    return (
      <EmptyState
        pictureId="magnifying_glass"
        title={`No ${label.toLowerCase()} match`}
        message="Try fewer words, or other filters."
      >
        <a class="button" href={`/admin/${type}`}>
          Clear search and filters
        </a>
      </EmptyState>
    );
  }
  const message = initialValues
    ? `Choose “New ${noun}” to write the first one.`
    : 'Ask whoever runs your Spoonlet server to load the starter library.';
  return (
    <EmptyState
      pictureId={emptyPictureId}
      title={`No ${label.toLowerCase()} yet`}
      message={message}
    />
  );
}

function Results({ definition, query, page }: ListPageProps): JSX.Element {
  if (page.rows.length === 0) return <EmptyList definition={definition} query={query} />;
  return (
    <>
      <ul class="items">
        {page.rows.map((item) => (
          <ContentRow item={item}>
            <ItemBadges item={item} />
            {isOrderedType(item.type) && item.isComplete && (
              <MoveControls item={item} query={query} />
            )}
          </ContentRow>
        ))}
      </ul>
      <Pagination page={page} />
    </>
  );
}

export function ListPage({ definition, query, page }: ListPageProps): JSX.Element {
  const { type, label, noun, description, initialValues } = definition;
  return (
    <Layout title={label}>
      <PageHeader title={label} description={description}>
        {initialValues && (
          <a class="button primary" href={`/admin/${type}/new`}>
            <Icon name="add" />
            New {noun}
          </a>
        )}
      </PageHeader>
      <div class="card stack">
        <form class="filters" role="search" action={`/admin/${type}`}>
          {listFilters(definition).map((filter) => (
            <Control {...filter} form={createFormState(query)} />
          ))}
          <button class="button">
            <Icon name="search" />
            Search
          </button>
        </form>
        <Results definition={definition} query={query} page={page} />
      </div>
    </Layout>
  );
}
