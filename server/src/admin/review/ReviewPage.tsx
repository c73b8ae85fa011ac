import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem, StoredItem } from '../../content/contentTypes.js';
import { formatIdentifier, ROLE_LABELS } from '../../content/labels.js';
import { Banner } from '../components/Banner.js';
import { Card } from '../components/Card.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { ChangeRequestBanner } from '../content/ChangeRequestBanner.js';
import { getItemPath } from '../content/definition.js';
import { ItemBadges } from '../content/ItemBadges.js';
import { getInitialValues, type ItemForm } from '../content/itemForm.js';
import { Control } from '../forms/controls/Control.js';
import type { FormState } from '../forms/controls/controlProps.js';
import { EditorForm } from '../forms/EditorForm.js';
import { ErrorSummary } from '../forms/ErrorSummary.js';
import { AllFields } from './AllFields.js';
import { ChangesCard, LaterChangeList, type LaterChanges } from './ChangesCard.js';
import { COMMENT_FIELD, hasDecision } from './decisions.js';
import { getReviewPath, QUEUES_LINK } from './paths.js';
import { Progress } from './Progress.js';
import { RISK_LABELS, type RiskGroup, type RiskRank } from './queries.js';

export interface ReviewPageProps {
  item: StoredItem;
  itemForm: ItemForm;
  preview: JSX.Element;
  form: FormState;
  groups: RiskGroup[];
  riskRank: RiskRank;
  /** The item that the reviewer has just decided on or skipped. */
  previousItem: EditableItem | null;
  sinceDecision: LaterChanges | undefined;
  /** Present when the submitted decision was on an earlier version. */
  sinceReading: LaterChanges | undefined;
}

function DecisionButtons({ item }: ReviewPageProps): JSX.Element {
  const isDecided = hasDecision(item);
  return (
    <>
      {isDecided && (
        <button class="button" name="decision" value="undo">
          {item.review ? 'Undo approval' : 'Withdraw request'}
        </button>
      )}
      <a class="button" href={`${getReviewPath(item)}/next`}>
        {isDecided ? 'Next' : 'Skip'}
      </a>
      {!isDecided && (
        <button class="button primary" name="decision" value="approve" data-single-click>
          Approve and next
        </button>
      )}
    </>
  );
}

function ReviewAside({ item, form, groups, previousItem }: ReviewPageProps): JSX.Element {
  return (
    <div class="stack review-aside">
      <section class="card stack" aria-label="Ask for a change">
        <Control path="comment" field={COMMENT_FIELD} form={form} />
        <button class="button" name="decision" value="request" data-single-click>
          Needs a change
        </button>
        <p class="caption">
          {item.status === 'published' && 'Parents keep seeing it until it is changed. '}
          You can also <a href={getItemPath(item)}>edit it yourself</a> or read{' '}
          <a href={`${getItemPath(item)}/history`}>its history</a>.
        </p>
      </section>
      <section class="card stack" aria-label="Progress">
        <Progress groups={groups} />
        {previousItem && (
          <p class="caption previous-item">
            Previous: <a href={getReviewPath(previousItem)}>{previousItem.title}</a>
          </p>
        )}
      </section>
    </div>
  );
}

export function ReviewPage(props: ReviewPageProps): JSX.Element {
  const { item, itemForm, preview, form, riskRank, sinceDecision, sinceReading } = props;
  const title = `${ROLE_LABELS[item.data.reviewerRole]} review`;
  return (
    <Layout title={`${item.title} · ${title}`}>
      <EditorForm>
        <input type="hidden" name="version" value={item.version} />
        <PageHeader title={title} description={RISK_LABELS[riskRank]} parent={QUEUES_LINK}>
          <DecisionButtons {...props} />
        </PageHeader>
        <ErrorSummary fields={{ comment: COMMENT_FIELD }} form={form} />
        {sinceReading && (
          <Banner variant="warning" title="This changed while you were reading">
            <p>
              Your decision wasn’t saved.{' '}
              {hasDecision(item) ? 'Another one came first.' : 'Please read the new version below.'}
            </p>
            <LaterChangeList {...sinceReading} />
          </Banner>
        )}
        {item.changeRequest && <ChangeRequestBanner request={item.changeRequest} />}
        <div class="with-aside">
          <div class="stack">
            {sinceDecision && <ChangesCard {...sinceDecision} />}
            <Card
              title={formatIdentifier(itemForm.definition.noun)}
              accessory={<ItemBadges item={item} />}
            >
              {preview}
            </Card>
            <AllFields fields={itemForm.fields} values={getInitialValues(itemForm)} />
          </div>
          <ReviewAside {...props} />
        </div>
      </EditorForm>
    </Layout>
  );
}
