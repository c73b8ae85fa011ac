import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface ConfirmButtonProps {
  id: string;
  label: Child;
  question: string;
  body: Child;
  /** The submit button that confirms. */
  children: Child;
}

export function ConfirmButton(props: ConfirmButtonProps): JSX.Element {
  const { id, label, question, body, children } = props;
  return (
    <>
      <button type="button" class="button" popovertarget={id}>
        {label}
      </button>
      <dialog id={id} class="card dialog" popover="auto" aria-label={question}>
        <h2>{question}</h2>
        <div class="dialog-body">{body}</div>
        <div class="cluster">
          <button type="button" class="button" popovertarget={id} popovertargetaction="hide">
            Cancel
          </button>
          {children}
        </div>
      </dialog>
    </>
  );
}
