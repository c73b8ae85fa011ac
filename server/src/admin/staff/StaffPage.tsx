import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StaffMember } from '../../staff/queries.js';
import { Badge } from '../components/Badge.js';
import { Card } from '../components/Card.js';
import { ConfirmButton } from '../components/ConfirmButton.js';
import { ItemRow } from '../components/ItemRow.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Timestamp } from '../components/Timestamp.js';
import { Control } from '../forms/controls/Control.js';
import type { FormState } from '../forms/controls/controlProps.js';
import type { Field } from '../forms/fields.js';
import type { AdminEnv } from '../router.js';

const EMAIL_FIELD: Field = { kind: 'text', label: 'Email address', inputMode: 'email' };

function MemberRow({ id, email, createdAt }: StaffMember): JSX.Element {
  const isCurrentMember = useRequestContext<AdminEnv>().var.staffMember.id === id;
  const caption = (
    <>
      Added <Timestamp instant={createdAt} />
    </>
  );
  return (
    <ItemRow tile={email.charAt(0).toUpperCase()} tone="coral" title={email} caption={caption}>
      {isCurrentMember ? (
        <Badge tone="gray">You</Badge>
      ) : (
        <form method="post" action={`/admin/staff/${id}/remove`}>
          <ConfirmButton
            id={`remove-${id}`}
            label="Remove"
            question={`Remove ${email}?`}
            body="They will be signed out at once. Everything they wrote or reviewed stays."
          >
            <button class="button danger">Remove editor</button>
          </ConfirmButton>
        </form>
      )}
    </ItemRow>
  );
}

interface StaffPageProps {
  staff: StaffMember[];
  form: FormState;
}

export function StaffPage({ staff, form }: StaffPageProps): JSX.Element {
  return (
    <Layout title="Staff">
      <PageHeader title="Staff" description="Everyone here can publish, answer and manage staff." />
      <div class="with-aside">
        <Card title="Editors">
          <ul class="items">
            {staff.map((member) => (
              <MemberRow {...member} />
            ))}
          </ul>
        </Card>
        <form method="post" action="/admin/staff">
          <Card title="Add an editor" description="They sign in with a code sent to this address.">
            <Control path="email" field={EMAIL_FIELD} form={form} />
            <button class="button primary">Add editor</button>
          </Card>
        </form>
      </div>
    </Layout>
  );
}
